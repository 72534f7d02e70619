import { useField } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { BRITISH_CORRECTION_FACTOR } from "../../domain/meters/gasFactors";
import { CALORIFIC_VALUE_RANGES } from "../../domain/meters/limits";
import { useFormatters } from "../../hooks/useFormatters";

/** The fields for the values of `formatGasFactorInput`. `namePrefix` is their Formik path. */
export default function GasFactorFields({ namePrefix = "" }) {
  const { t } = useTranslation();
  const { formatExactNumber } = useFormatters();
  const [{ value: calorificUnit }] = useField(`${namePrefix}calorificUnit`);
  const valueName =
    calorificUnit === "MJ" ? "megajouleValue" : "calorificValue";

  return (
    <>
      <FormSegmentedField
        name={`${namePrefix}calorificUnit`}
        label={t("meters.calorificUnit.label")}
        options={Object.keys(CALORIFIC_VALUE_RANGES).map((unit) => ({
          value: unit,
          label: t(`meters.calorificUnit.${unit}`),
        }))}
      />
      <FormDecimalField
        name={`${namePrefix}${valueName}`}
        label={t("meters.calorificValue.label")}
        hint={t("meters.calorificValue.hint", {
          context: calorificUnit,
          factor: formatExactNumber(BRITISH_CORRECTION_FACTOR),
        })}
        suffix={t(`meters.calorificUnit.${calorificUnit}`)}
      />
      {calorificUnit === "kWh" && (
        <FormDecimalField
          name={`${namePrefix}correctionFactor`}
          label={t("meters.correctionFactor.label")}
          hint={t("meters.correctionFactor.hint")}
        />
      )}
    </>
  );
}

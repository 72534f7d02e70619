import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { BRITISH_CORRECTION_FACTOR } from "../../domain/meters/gasFactors";
import { CALORIFIC_VALUE_RANGES } from "../../domain/meters/limits";
import { useFormatters } from "../../hooks/useFormatters";
import GasFactorHistory from "./GasFactorHistory";

export default function GasFactorFields({ savedMeter, hasReadings }) {
  const { t } = useTranslation();
  const { formatExactNumber } = useFormatters();
  const { calorificUnit } = useFormikContext().values;

  return (
    <FormSection title={t("meters.sections.gas")}>
      <FormSegmentedField
        name="calorificUnit"
        label={t("meters.calorificUnit.label")}
        options={Object.keys(CALORIFIC_VALUE_RANGES).map((unit) => ({
          value: unit,
          label: t(`meters.calorificUnit.${unit}`),
        }))}
      />
      <FormDecimalField
        name={calorificUnit === "MJ" ? "megajouleValue" : "calorificValue"}
        label={t("meters.calorificValue.label")}
        hint={t("meters.calorificValue.hint", {
          context: calorificUnit,
          factor: formatExactNumber(BRITISH_CORRECTION_FACTOR),
        })}
        suffix={t(`meters.calorificUnit.${calorificUnit}`)}
      />
      {calorificUnit === "kWh" && (
        <FormDecimalField
          name="correctionFactor"
          label={t("meters.correctionFactor.label")}
          hint={t("meters.correctionFactor.hint")}
        />
      )}
      {hasReadings && <GasFactorHistory savedMeter={savedMeter} />}
    </FormSection>
  );
}

import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDateField from "../../../components/forms/FormDateField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { parseGasFactorInput } from "../../domain/meters/gasFactorInput";
import { haveGasFactorsChanged } from "../../domain/meters/gasFactors";
import { useFormatters } from "../../hooks/useFormatters";

/** Once the gas factors have been edited, asks from which date they apply. */
export default function GasFactorChangeFields() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { values, initialValues } = useFormikContext();
  const hasChanged = haveGasFactorsChanged(
    parseGasFactorInput(initialValues, language),
    parseGasFactorInput(values, language),
  );
  if (!hasChanged) return null;

  return (
    <>
      <FormSegmentedField
        name="isGasFactorCorrection"
        label={t("meters.gasChange.label")}
        hint={t(
          values.isGasFactorCorrection
            ? "meters.gasChange.correctionHint"
            : "meters.gasChange.datedHint",
        )}
        options={[
          { value: false, label: t("meters.gasChange.dated") },
          { value: true, label: t("meters.gasChange.correction") },
        ]}
      />
      {!values.isGasFactorCorrection && (
        <FormDateField
          name="gasFactorsValidFrom"
          label={t("tariffs.validFrom")}
        />
      )}
    </>
  );
}

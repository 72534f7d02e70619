import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDateField from "../../../components/forms/FormDateField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import ValueRow from "../../../components/ValueRow";
import { haveGasFactorsChanged } from "../../domain/meters/gasFactors";
import { parseGasFactorInput } from "../../domain/meters/meterInput";
import { useFormatters } from "../../hooks/useFormatters";

/** Asks from which date changed factors apply, and lists the earlier ones. */
export default function GasFactorHistory({ savedMeter }) {
  const { t } = useTranslation();
  const { language, formatDate, formatExactNumber } = useFormatters();
  const { values } = useFormikContext();
  const hasChanged = haveGasFactorsChanged(
    savedMeter,
    parseGasFactorInput(values, language),
  );

  function formatFactors({
    calorificValue,
    correctionFactor,
    calorificUnit = "kWh",
  }) {
    const unit = t(`meters.calorificUnit.${calorificUnit}`);
    return `${formatExactNumber(calorificValue)} ${unit} × ${formatExactNumber(correctionFactor)}`;
  }

  return (
    <>
      {hasChanged && (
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
      )}
      {hasChanged && !values.isGasFactorCorrection && (
        <FormDateField
          name="gasFactorsValidFrom"
          label={t("tariffs.validFrom")}
        />
      )}
      {savedMeter.previousGasFactors?.map((factors) => (
        <ValueRow
          key={factors.validUntil}
          label={t("meters.gasChange.before", {
            date: formatDate(factors.validUntil),
          })}
          value={formatFactors(factors)}
        />
      ))}
    </>
  );
}

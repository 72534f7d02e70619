import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { isGasVolumeMeter } from "../../domain/meters/meterTypes";

export default function EstimateFields() {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const { variant, unit, isUsedForHeating } = values;
  const isFeedIn = variant === "feedIn";
  const unitLabel = t(`common.units.${unit}`);

  return (
    <FormSection title={t("meters.sections.estimates")}>
      {!isFeedIn && (
        <FormSegmentedField
          name="isUsedForHeating"
          label={t("meters.heating.label")}
          hint={t("meters.heating.hint")}
          options={[
            { value: true, label: t("meters.heating.yes") },
            { value: false, label: t("meters.heating.no") },
          ]}
        />
      )}
      {!isFeedIn && isUsedForHeating && (
        <FormDecimalField
          name="previousYearUsage"
          label={t("meters.previousYearUsage.label")}
          hint={t("meters.previousYearUsage.hint", {
            context: isGasVolumeMeter(values) ? "gas" : undefined,
            unit: unitLabel,
          })}
          placeholder={t("common.optional")}
          suffix={unitLabel}
        />
      )}
      <FormDecimalField
        name="anomalyThresholdPct"
        label={t("meters.anomalyThreshold.label")}
        hint={t("meters.anomalyThreshold.hint")}
        inputMode="numeric"
        suffix={t("common.units.percent")}
      />
    </FormSection>
  );
}

import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";

export default function EstimateFields() {
  const { t } = useTranslation();
  const { variant, unit, isUsedForHeating } = useFormikContext().values;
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
          hint={t("meters.previousYearUsage.hint", { unit: unitLabel })}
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

import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import FormStepperField from "../../../components/forms/FormStepperField";
import FormTextField from "../../../components/forms/FormTextField";
import { DECIMALS_RANGE, DIGITS_RANGE } from "../../domain/meters/limits";
import { UNITS_BY_TYPE } from "../../domain/meters/meterTypes";
import CounterPreview from "./CounterPreview";
import { changeUnit } from "./meterFormValues";
import VariantField from "./VariantField";

export default function CounterFields({ hasReadings }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const { type, variant } = values;
  const unitOptions = UNITS_BY_TYPE[type].map((unit) => ({
    value: unit,
    label: t(`common.units.${unit}`),
  }));

  return (
    <FormSection title={t("meters.sections.counter", { context: variant })}>
      {type === "electricity" && !hasReadings && <VariantField />}
      <FormTextField
        name="number"
        label={t("meters.number.label", { context: variant })}
        hint={t("meters.number.hint", { context: variant })}
        placeholder={t("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {unitOptions.length > 1 && !hasReadings && (
        <FormSegmentedField
          name="unit"
          label={t("meters.unit.label")}
          hint={t("meters.unit.hint")}
          options={unitOptions}
          onChange={(unit) => setValues(changeUnit(values, unit))}
        />
      )}
      {variant !== "tank" && (
        <>
          <CounterPreview />
          <FormStepperField
            name="digits"
            label={t("meters.digits.label")}
            hint={t("meters.digits.hint")}
            {...DIGITS_RANGE}
          />
        </>
      )}
      <FormStepperField
        name="decimals"
        label={t("meters.decimals.label")}
        hint={t("meters.decimals.hint", { context: variant })}
        {...DECIMALS_RANGE}
      />
    </FormSection>
  );
}

import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CounterCells, {
  listCounterCells,
} from "../../../components/CounterCells";
import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import FormTextField from "../../../components/forms/FormTextField";
import { DECIMALS_RANGE, DIGITS_RANGE } from "../../domain/meters/limits";
import { UNITS_BY_TYPE } from "../../domain/meters/meterTypes";
import { changeUnit } from "./meterFormValues";
import VariantField from "./VariantField";

function listCountOptions({ min, max }) {
  return Array.from({ length: max - min + 1 }, (_, index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

export default function CounterFields({ hasReadings }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const { type, variant, digits, decimals } = values;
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
          <View style={styles.preview}>
            <CounterCells
              cells={listCounterCells({ digits, decimals }, "", "")}
              cellWidth={19}
              cellHeight={30}
              gap={2}
            />
          </View>
          <FormSegmentedField
            name="digits"
            label={t("meters.digits.label")}
            hint={t("meters.digits.hint")}
            options={listCountOptions(DIGITS_RANGE)}
          />
        </>
      )}
      <FormSegmentedField
        name="decimals"
        label={t("meters.decimals.label")}
        hint={t("meters.decimals.hint", { context: variant })}
        options={listCountOptions(DECIMALS_RANGE)}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center" },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../AppText";
import IconButton from "../IconButton";
import Row from "../Row";
import FormField from "./FormField";
import { useFormField } from "./useFormField";

/** An integer from `min` to `max`, with a button for each direction. */
export default function FormStepperField({ name, label, hint, min, max }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);

  return (
    <FormField hint={hint} error={error}>
      <Row>
        <AppText variant="labelStrong">{label}</AppText>
        <View style={styles.stepper}>
          <IconButton
            isTonal
            icon="minus"
            label={t("common.decrease", { label, value })}
            isDisabled={value <= min}
            onPress={() => setValue(value - 1)}
          />
          <AppText
            variant="subheading"
            isCentered
            isTabular
            style={styles.value}
          >
            {value}
          </AppText>
          <IconButton
            isTonal
            icon="plus"
            label={t("common.increase", { label, value })}
            isDisabled={value >= max}
            onPress={() => setValue(value + 1)}
          />
        </View>
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 32 },
});

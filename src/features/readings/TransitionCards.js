import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import IconCircle from "../../../components/IconCircle";
import { setTransitionKind } from "../../domain/readings/readingForm";
import { getRegisters, MAIN_REGISTER } from "../../domain/readings/registers";
import { spacing } from "../../theme/metrics";
import TransitionFields from "./TransitionFields";
import { ICONS_BY_TRANSITION_KIND } from "./transitionIcons";

/** A removable card for each transition in a ReadingForm. All registers share the card of a replacement. */
export default function TransitionCards({ meter }) {
  const { t } = useTranslation();
  const { values, initialValues, setValues } = useFormikContext();

  function getTitle(register, kind) {
    const label = t(`readings.transitions.${kind}`);
    if (!meter.hasNightRegister || kind === "replacement") return label;
    return t("readings.form.registerField", {
      label,
      register: t(`readings.registers.${register.name}`),
    });
  }

  return getRegisters(meter).map((register) => {
    const kind = values[register.name].transitionKind;
    if (!kind || (kind === "replacement" && register !== MAIN_REGISTER))
      return null;

    const title = getTitle(register, kind);
    return (
      <Card key={register.name}>
        <View style={styles.header}>
          <IconCircle icon={ICONS_BY_TRANSITION_KIND[kind]} size={36} />
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t("readings.form.removeTransition", { name: title })}
            onPress={() =>
              setValues(setTransitionKind(meter, values, register, null))
            }
            style={styles.removeButton}
          />
        </View>
        <TransitionFields
          meter={meter}
          kind={kind}
          autoFocus={kind !== initialValues[register.name].transitionKind}
        />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  removeButton: { margin: -spacing.sm },
});

import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import IconCircle from "./IconCircle";

/** A centred empty, error, denied or locked state. `children` are the Buttons of the next step. */
export default function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconCircle icon={icon} tone={tone} size={80} />}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.lg },
});

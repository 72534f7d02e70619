import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import ScreenLayout from "./ScreenLayout";

/** The root screen of a tab. `actions` are tonal IconButtons. */
export default function TabScreen({ title, actions, ...layoutProps }) {
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );

  return <ScreenLayout header={header} hasTabBar {...layoutProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});

import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";

/** Pushes its children to both ends of a line, and wraps when large text needs the room. */
export default function Row({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});

import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Row from "./Row";

/** `leading` is usually a MeterIcon or IconCircle, and `trailing` a Pill. */
export default function CardHeader({ leading, title, subtitle, trailing }) {
  return (
    <View style={styles.header}>
      {leading}
      <Row style={styles.content}>
        <View style={styles.titles}>
          <AppText variant="subheading">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: { flex: 1, columnGap: spacing.xs },
  titles: { flexShrink: 1 },
});

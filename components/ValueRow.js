import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import Row from "./Row";

/** A label on the left and a value on the right, with an optional `detail` under the value. */
export default function ValueRow({
  label,
  value,
  detail,
  isStrong,
  valueColor,
}) {
  return (
    <Row accessible style={styles.row}>
      <AppText
        variant={isStrong ? "labelStrong" : "label"}
        color={isStrong ? "text" : "secondaryText"}
      >
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText
          variant="labelStrong"
          color={valueColor}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="secondaryText" style={styles.value}>
            {detail}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", rowGap: 0 },
  values: { flexGrow: 1, flexShrink: 1 },
  value: { textAlign: "right" },
});

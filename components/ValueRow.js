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
    <View accessible>
      <Row style={styles.row}>
        <AppText
          variant={isStrong ? "labelStrong" : "label"}
          color={isStrong ? "text" : "secondaryText"}
        >
          {label}
        </AppText>
        <AppText
          variant="labelStrong"
          color={valueColor}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      </Row>
      {Boolean(detail) && (
        <AppText variant="caption" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexGrow: 1, textAlign: "right" },
  detail: { textAlign: "right" },
});

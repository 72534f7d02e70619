import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import ProgressBar from "../../../components/ProgressBar";
import ValueRow from "../../../components/ValueRow";
import { spacing } from "../../theme/metrics";

export default function CostBar({ label, value, difference, ratio, color }) {
  return (
    <View style={styles.container}>
      <ValueRow label={label} value={value} />
      <ProgressBar ratio={ratio} color={color} />
      {Boolean(difference) && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.difference}
        >
          {difference}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  difference: { textAlign: "right" },
});

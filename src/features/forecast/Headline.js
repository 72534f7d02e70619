import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import { spacing } from "../../theme/metrics";

/** The one large figure of a screen, read out as a single sentence. A long `suffix` wraps as a whole. */
export default function Headline({ label, value, suffix, detail, color }) {
  return (
    <View accessible>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="display" color={color}>
          {value}
        </AppText>
        {Boolean(suffix) && (
          <AppText variant="label" color="secondaryText">
            {suffix}
          </AppText>
        )}
      </View>
      {Boolean(detail) && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});

import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import { spacing } from "../../theme/metrics";

export default function StepIntro({ title, message }) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.xs },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import { spacing } from "../../theme/metrics";
import ProMark from "./ProMark";

export default function PaywallHeader({ headlineKey }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <ProMark />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {t(`pro.headlines.${headlineKey}.title`)}
      </AppText>
      <AppText variant="label" color="secondaryText" isCentered>
        {t(`pro.headlines.${headlineKey}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xs, padding: spacing.xs },
  title: { marginTop: spacing.sm },
});

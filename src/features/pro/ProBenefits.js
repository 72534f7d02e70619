import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconCircle from "../../../components/IconCircle";
import { spacing } from "../../theme/metrics";

const BENEFITS = [
  { name: "readings", icon: "counter", tone: "electricity" },
  { name: "radar", icon: "radar", tone: "gas" },
  { name: "tariffCheck", icon: "swap-horizontal", tone: "water" },
];

export default function ProBenefits() {
  const { t } = useTranslation();

  return (
    <Card>
      {BENEFITS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.benefit}>
          <IconCircle icon={icon} tone={tone} size={40} />
          <View style={styles.texts}>
            <AppText variant="labelStrong">
              {t(`pro.benefits.${name}.title`)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`pro.benefits.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

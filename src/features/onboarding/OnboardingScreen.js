import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import IconCircle from "../../../components/IconCircle";
import ScreenLayout from "../../../components/ScreenLayout";
import { spacing } from "../../theme/metrics";
import WelcomeIllustration from "./WelcomeIllustration";

function Benefit({ icon, text }) {
  return (
    <View style={styles.benefit}>
      <IconCircle icon={icon} size={40} />
      <AppText variant="label" style={styles.benefitText}>
        {text}
      </AppText>
    </View>
  );
}

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      footer={
        <Button
          label={t("onboarding.start")}
          onPress={() => navigation.navigate("OnboardingPreferences")}
        />
      }
    >
      <View style={styles.content}>
        <WelcomeIllustration />
        <View style={styles.titles}>
          <AppText variant="overline" color="primary" isCentered>
            {t("onboarding.welcome")}
          </AppText>
          <AppText role="heading" variant="title" isCentered>
            {t("onboarding.headline")}
          </AppText>
        </View>
        <View style={styles.benefits}>
          <Benefit icon="camera-outline" text={t("onboarding.benefits.read")} />
          <Benefit icon="radar" text={t("onboarding.benefits.forecast")} />
          <Benefit
            icon="shield-check-outline"
            text={t("onboarding.benefits.privacy")}
          />
        </View>
      </View>
      <View>
        <Button
          isCompact
          variant="text"
          label={t("onboarding.signIn")}
          onPress={() => navigation.navigate("Account")}
          style={styles.link}
        />
        <Button
          isCompact
          variant="text"
          label={t("onboarding.restoreBackup")}
          onPress={() => navigation.navigate("RestoreBackup")}
          style={styles.link}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
  titles: { gap: spacing.sm },
  benefits: { gap: spacing.md, paddingHorizontal: spacing.md },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flex: 1 },
  link: { alignSelf: "stretch" },
});

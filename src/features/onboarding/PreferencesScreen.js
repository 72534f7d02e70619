import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import PreferenceRows from "../settings/PreferenceRows";
import StepIntro from "./StepIntro";

export default function PreferencesScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen
      title={t("onboarding.preferences.step")}
      footer={
        <Button
          label={t("common.continue")}
          onPress={() => navigation.navigate("OnboardingMeter")}
        />
      }
    >
      <StepIntro
        title={t("onboarding.preferences.title")}
        message={t("onboarding.preferences.message")}
      />
      <PreferenceRows />
      <Notice
        icon="gift-outline"
        title={t("onboarding.pricing.title")}
        message={t("onboarding.pricing.message")}
      />
    </Screen>
  );
}

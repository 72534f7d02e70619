import { useTranslation } from "react-i18next";

import Screen from "../../../components/Screen";
import LegalSection from "./LegalSection";

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t("legal.privacy.title")}>
      <LegalSection
        icon="cellphone-lock"
        translationKey="legal.privacy.device"
      />
      <LegalSection
        icon="camera-outline"
        translationKey="legal.privacy.camera"
      />
      <LegalSection
        icon="cloud-lock-outline"
        translationKey="legal.privacy.account"
      />
      <LegalSection
        icon="credit-card-outline"
        translationKey="legal.privacy.purchases"
      />
      <LegalSection icon="bug-outline" translationKey="legal.privacy.crashes" />
    </Screen>
  );
}

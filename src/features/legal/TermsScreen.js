import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import LegalSection from "./LegalSection";

export default function TermsScreen() {
  const { t } = useTranslation();
  const { billing, links } = useServices();

  return (
    <Screen title={t("legal.terms.title")}>
      <LegalSection
        icon="calculator-variant-outline"
        translationKey="legal.terms.estimates"
      />
      <LegalSection
        icon="autorenew"
        translationKey="legal.terms.subscription"
      />
      <LegalSection
        icon="calendar-remove-outline"
        translationKey="legal.terms.cancellation"
      />
      <LegalSection icon="database-outline" translationKey="legal.terms.data" />
      <Button
        role="link"
        label={t("legal.terms.storeTerms")}
        icon="open-in-new"
        variant="tonal"
        onPress={() => links.openUrl(billing.termsUrl)}
      />
    </Screen>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import { generatePhrase } from "../../domain/sync/recoveryPhrase";
import ConfirmPhraseView from "./ConfirmPhraseView";
import PhraseWords from "./PhraseWords";

/** With the route parameter `isReset`, the new phrase replaces a lost one. */
export default function CreatePhraseScreen({ route }) {
  const { t } = useTranslation();
  const { random } = useServices();
  // The phrase stays out of the store and the navigation state.
  const [phrase] = useState(() => generatePhrase(random.getRandomBytes));
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <ConfirmPhraseView
        phrase={phrase}
        isReset={route.params?.isReset}
        onBack={() => setIsConfirming(false)}
      />
    );
  }

  return (
    <Screen
      title={t("account.phrase.title")}
      footer={
        <Button
          label={t("account.createPhrase.action")}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {t("account.createPhrase.title")}
      </AppText>
      <AppText color="secondaryText">
        {t("account.createPhrase.message")}
      </AppText>
      <PhraseWords phrase={phrase} />
      <Notice tone="warning" message={t("account.createPhrase.warning")} />
    </Screen>
  );
}

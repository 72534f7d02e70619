import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import { generatePhrase } from "../../domain/sync/recoveryPhrase";
import ConfirmPhraseView from "./ConfirmPhraseView";
import PhraseIntro from "./PhraseIntro";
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
      <PhraseIntro
        title={t("account.createPhrase.title")}
        message={t("account.createPhrase.message")}
      />
      <PhraseWords phrase={phrase} />
      <Notice tone="warning" message={t("account.createPhrase.warning")} />
    </Screen>
  );
}

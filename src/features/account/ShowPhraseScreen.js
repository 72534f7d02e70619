import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { useToast } from "../../context/ToastContext";
import { readPhrase } from "../../redux/phraseThunks";
import PhraseIntro from "./PhraseIntro";
import PhraseWords from "./PhraseWords";
import { useErrorReporter } from "./useErrorReporter";

export default function ShowPhraseScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [phrase, setPhrase] = useState(null);

  // Hides the words when the user leaves the app.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () =>
      setPhrase(null),
    );
    return () => subscription.remove();
  }, []);

  async function handleShow() {
    try {
      const storedPhrase = await dispatch(readPhrase());
      if (storedPhrase) setPhrase(storedPhrase);
      else navigation.goBack();
    } catch (error) {
      showToast(reportError(error));
    }
  }

  const footer = phrase ? (
    <Button
      label={t("account.showPhrase.hide")}
      icon="eye-off-outline"
      variant="tonal"
      onPress={() => setPhrase(null)}
    />
  ) : (
    <Button
      label={t("account.showPhrase.show")}
      icon="eye-outline"
      onPress={handleShow}
    />
  );

  return (
    <Screen title={t("account.phrase.title")} footer={footer}>
      <PhraseIntro
        title={t("account.showPhrase.title")}
        message={t("account.showPhrase.message")}
      />
      <PhraseWords phrase={phrase} />
      <Notice tone="warning" message={t("account.showPhrase.warning")} />
    </Screen>
  );
}

import { useIsFocused } from "@react-navigation/native";
import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import { parseWords, validateWords } from "../../domain/sync/recoveryPhrase";
import { unlockWithPhrase } from "../../redux/phraseThunks";
import PhraseIntro from "./PhraseIntro";
import PhraseTextField from "./PhraseTextField";
import { useErrorReporter } from "./useErrorReporter";

export default function EnterPhraseScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reportError = useErrorReporter();
  const { haptics } = useServices();
  // A reset closes this screen from above, and then the typed words no longer matter.
  const isFocused = useIsFocused();

  function validateValues({ text }) {
    const error = validateWords(parseWords(text));
    return error
      ? { text: t(`account.enterPhrase.errors.${error.code}`, error) }
      : {};
  }

  async function handleSubmit({ text }, { setFieldError, setStatus }) {
    setStatus(undefined);
    try {
      await dispatch(unlockWithPhrase(parseWords(text).join(" ")));
    } catch (error) {
      if (error.code === "wrongPhrase")
        setFieldError("text", reportError(error));
      else setStatus({ error: reportError(error) });
      return;
    }
    setStatus({ isSaved: true });
    haptics.notifySuccess();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Formik
      initialValues={{ text: "" }}
      validate={validateValues}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <Screen
          title={t("account.phrase.title")}
          footer={<FormSaveButton label={t("account.enterPhrase.action")} />}
        >
          {isFocused && <UnsavedChangesGuard />}
          <PhraseIntro
            title={t("account.enterPhrase.title")}
            message={t("account.enterPhrase.message")}
          />
          <Card>
            <PhraseTextField
              name="text"
              label={t("account.enterPhrase.label")}
              hint={t("account.enterPhrase.wordCount", {
                wordCount: parseWords(values.text).length,
              })}
              multiline
            />
          </Card>
          <Button
            label={t("account.enterPhrase.lost")}
            variant="text"
            onPress={() => navigation.navigate("LostPhrase")}
          />
        </Screen>
      )}
    </Formik>
  );
}

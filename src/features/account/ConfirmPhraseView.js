import { useNavigation } from "@react-navigation/native";
import { Formik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import Screen from "../../../components/Screen";
import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import {
  matchesWord,
  pickConfirmationIndexes,
} from "../../domain/sync/recoveryPhrase";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { resetSync } from "../../redux/accountThunks";
import { registerPhrase } from "../../redux/phraseThunks";
import PhraseIntro from "./PhraseIntro";
import PhraseTextField from "./PhraseTextField";
import { useErrorReporter } from "./useErrorReporter";

function getFieldName(wordIndex) {
  return `word${wordIndex}`;
}

function mapFieldsToText(wordIndexes, text) {
  return Object.fromEntries(
    wordIndexes.map((index) => [getFieldName(index), text]),
  );
}

/** Asks for three words of `phrase`, then makes it the account's phrase. */
export default function ConfirmPhraseView({ phrase, isReset, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const { haptics, random } = useServices();
  const [wordIndexes] = useState(() =>
    pickConfirmationIndexes(random.getRandomBytes),
  );
  useAndroidBack(onBack);

  function validateValues(values) {
    const wrongIndexes = wordIndexes.filter(
      (index) => !matchesWord(phrase, index, values[getFieldName(index)]),
    );
    return mapFieldsToText(wrongIndexes, t("account.confirmPhrase.wrongWord"));
  }

  async function confirmAndReset() {
    const isConfirmed = await confirm({
      title: t("account.reset.title"),
      message: t("account.reset.message"),
      confirmLabel: t("account.reset.confirm"),
      isDestructive: true,
    });
    return isConfirmed && dispatch(resetSync(phrase));
  }

  async function handleSubmit(values, { setStatus }) {
    setStatus(undefined);
    try {
      if (!isReset) await dispatch(registerPhrase(phrase));
      else if (!(await confirmAndReset())) return;
      haptics.notifySuccess();
    } catch (error) {
      if (error.code !== "keyMismatch") {
        setStatus({ error: reportError(error) });
        return;
      }
      showToast(t("account.confirmPhrase.alreadyCreated"));
    }
    if (navigation.isFocused()) navigation.popTo("Account");
  }

  return (
    <Formik
      initialValues={mapFieldsToText(wordIndexes, "")}
      validate={validateValues}
      onSubmit={handleSubmit}
    >
      <Screen
        title={t("account.phrase.title")}
        onBack={onBack}
        footer={
          <FormSaveButton
            label={
              isReset
                ? t("account.reset.action")
                : t("account.confirmPhrase.action")
            }
          />
        }
      >
        <PhraseIntro
          title={t("account.confirmPhrase.title")}
          message={t("account.confirmPhrase.message")}
        />
        <Card>
          {wordIndexes.map((index) => (
            <PhraseTextField
              key={index}
              name={getFieldName(index)}
              label={t("account.confirmPhrase.wordLabel", {
                position: index + 1,
              })}
            />
          ))}
        </Card>
        <Button
          label={t("account.confirmPhrase.showAgain")}
          variant="text"
          onPress={onBack}
        />
      </Screen>
    </Formik>
  );
}

import { useTranslation } from "react-i18next";

import { useServices } from "../../src/context/ServicesContext";

/**
 * Returns a Formik `onSubmit`. It awaits `saveValues(values)` and passes the
 * result to `onSaved`. After a rejection the form keeps its input and
 * FormSaveButton shows the error.
 */
export function useSaveHandler(saveValues, onSaved) {
  const { t } = useTranslation();
  const { crashReporter, haptics } = useServices();

  return async function handleSubmit(values, { setStatus }) {
    let result;
    try {
      result = await saveValues(values);
    } catch (error) {
      crashReporter.captureException(error);
      setStatus({ error: t("common.errors.saveFailed") });
      return;
    }
    setStatus({ isSaved: true });
    haptics.notifySuccess();
    onSaved?.(result);
  };
}

import { useFormikContext } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import Button from "../Button";
import Notice from "../Notice";

/**
 * Submits the form once, however often it is tapped. `status.error` shows above
 * it, and `status.isSaved` keeps it inactive while the screen closes.
 */
export default function FormSaveButton({ label, ...buttonProps }) {
  const { t } = useTranslation();
  const { isSubmitting, status, submitForm } = useFormikContext();
  // `isSubmitting` changes only with the next render, which a double tap can precede.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current || status?.isSaved) return;
    isPendingRef.current = true;
    try {
      await submitForm();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <>
      {status?.error && <Notice tone="error" message={status.error} />}
      <Button
        label={label ?? t("common.save")}
        isLoading={isSubmitting}
        onPress={handlePress}
        {...buttonProps}
      />
    </>
  );
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../src/context/ConfirmContext";

/** Asks before a back button, swipe or Android back discards the form's input. */
export default function UnsavedChangesGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { dirty, isSubmitting, status } = useFormikContext();

  usePreventRemove(
    dirty && !isSubmitting && !status?.isSaved,
    async ({ data }) => {
      const isConfirmed = await confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      });
      if (isConfirmed) navigation.dispatch(data.action);
    },
  );

  return null;
}

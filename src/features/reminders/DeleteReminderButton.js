import { useNavigation } from "@react-navigation/native";
import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/IconButton";
import { useConfirm } from "../../context/ConfirmContext";
import { useCommit } from "../../hooks/useCommit";
import { deleteReminder } from "../../redux/reminderThunks";

export default function DeleteReminderButton({ reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const confirm = useConfirm();
  const { setStatus } = useFormikContext();

  async function handleDelete() {
    // Suspends UnsavedChangesGuard, so that the user is asked only once.
    setStatus({ isSaved: true });
    const isConfirmed = await confirm({
      title: t("reminders.editor.deleteTitle"),
      message: t("reminders.editor.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await commit(deleteReminder(reminder))))
      navigation.goBack();
    else setStatus(undefined);
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t("reminders.editor.delete")}
      onPress={handleDelete}
    />
  );
}

import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { useServices } from "../../context/ServicesContext";

/** Takes the result of `useNotificationPermission` while its `isMissing` is true. */
export default function NotificationPermissionNotice({
  status,
  requestPermission,
}) {
  const { t } = useTranslation();
  const { links } = useServices();

  const isDenied = status === "denied";
  return (
    <Notice
      tone={isDenied ? "warning" : "primary"}
      icon={isDenied ? "bell-off-outline" : "bell-ring-outline"}
      title={t(`reminders.permission.${status}.title`)}
      message={t(`reminders.permission.${status}.message`)}
    >
      <Button
        label={t(`reminders.permission.${status}.action`)}
        variant="text"
        isCompact
        onPress={() => (isDenied ? links.openSettings() : requestPermission())}
      />
    </Notice>
  );
}

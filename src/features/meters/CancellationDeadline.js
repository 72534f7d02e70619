import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../hooks/useFormatters";
import { useNotificationPermission } from "../reminders/useNotificationPermission";

/** Shows the last day to cancel, and asks for the permission that its reminder needs. */
export default function CancellationDeadline({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { links } = useServices();
  const { status, isMissing, requestPermission } = useNotificationPermission();

  return (
    <Notice
      icon="calendar-alert-outline"
      title={t("meters.notice.lastDay", { date: formatDate(date) })}
      message={isMissing && t("meters.notice.permissionMissing")}
    >
      {isMissing && (
        <Button
          isCompact
          variant="text"
          label={t(`reminders.permission.${status}.action`)}
          onPress={() =>
            status === "denied" ? links.openSettings() : requestPermission()
          }
        />
      )}
    </Notice>
  );
}

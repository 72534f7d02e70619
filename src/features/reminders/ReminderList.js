import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import Notice from "../../../components/Notice";
import SectionTitle from "../../../components/SectionTitle";
import {
  selectDueReadings,
  selectUpcomingReading,
} from "../../redux/reminderSelectors";
import ContractNoticeCard from "./ContractNoticeCard";
import DueReadingCard from "./DueReadingCard";
import NextReadingCard from "./NextReadingCard";
import NotificationPermissionNotice from "./NotificationPermissionNotice";
import ReminderCard from "./ReminderCard";
import { useNotificationPermission } from "./useNotificationPermission";

const COLLAPSED_DUE_COUNT = 3;

function prependTitle(title, cards) {
  return cards.length === 0
    ? []
    : [<SectionTitle key={title} title={title} />, ...cards];
}

export default function ReminderList({ reminders, contractNotices }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const dueReadings = useSelector(selectDueReadings);
  const upcomingReading = useSelector(selectUpcomingReading);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDueReadings = isExpanded
    ? dueReadings
    : dueReadings.slice(0, COLLAPSED_DUE_COUNT);

  const elements = [
    permission.isMissing && (
      <NotificationPermissionNotice key="permission" {...permission} />
    ),
    upcomingReading && <NextReadingCard key="upcoming" {...upcomingReading} />,
    ...prependTitle(
      t("reminders.sections.due"),
      visibleDueReadings.map((reading) => (
        <DueReadingCard key={`due-${reading.meter.id}`} {...reading} />
      )),
    ),
    visibleDueReadings.length < dueReadings.length && (
      <Button
        key="show-all"
        label={t("reminders.showAll", { total: dueReadings.length })}
        variant="text"
        isCompact
        onPress={() => setIsExpanded(true)}
      />
    ),
    ...prependTitle(
      t("reminders.sections.reminders"),
      reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      )),
    ),
    ...prependTitle(
      t("reminders.sections.contracts"),
      contractNotices.map((notice) => (
        <ContractNoticeCard key={`contract-${notice.meter.id}`} {...notice} />
      )),
    ),
    <Notice
      key="widget-hint"
      tone="neutral"
      icon="widgets-outline"
      message={t("reminders.widgetHint")}
    />,
  ];

  return (
    <CardList
      items={elements.filter(Boolean)}
      getKey={(element) => element.key}
      renderItem={(element) => element}
    />
  );
}

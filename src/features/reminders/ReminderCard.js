import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import IconCircle from "../../../components/IconCircle";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import Touchable from "../../../components/Touchable";
import { toLocalInstant } from "../../domain/reminders/localDates";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeter } from "../../redux/recordSelectors";
import { selectReminderStatus } from "../../redux/reminderSelectors";
import { formatDayOfMonth } from "./formatDayOfMonth";
import MeterCardHeader from "./MeterCardHeader";

const PILL_PROPS_BY_STATE = {
  scheduled: { tone: "neutral" },
  due: { tone: "primary", icon: "bell-ring-outline" },
  nudged: { tone: "warning", icon: "bell-alert-outline" },
  satisfied: { tone: "success", icon: "check" },
};

export default function ReminderCard({ reminder }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const meter = useSelector((state) => selectMeter(state, reminder.meterId));
  const status = useSelector((state) => selectReminderStatus(state, reminder));

  function formatRecurrence() {
    const { kind, date, intervalDays } = reminder;
    if (kind === "once")
      return t("reminders.recurrence.once", {
        date: formatters.formatDate(date, now),
      });
    if (kind === "repeating")
      return t("reminders.recurrence.repeating", { count: intervalDays });
    if (!status.readingDay) return t("reminders.recurrence.usualDay");
    return t("reminders.recurrence.monthly", {
      day: formatDayOfMonth(status.readingDay, formatters),
    });
  }

  function formatNextNotification() {
    if (!status.nextDate) return t("reminders.noneLeft");
    const fireAt = toLocalInstant(status.nextDate, reminder.timeOfDay);
    return t("reminders.next", {
      date: formatters.formatDateTime(fireAt, now),
    });
  }

  const headerProps = {
    subtitle: formatRecurrence(),
    trailing: (
      <Pill
        label={t(`reminders.states.${status.state}`)}
        {...PILL_PROPS_BY_STATE[status.state]}
      />
    ),
  };

  return (
    <Touchable
      onPress={() =>
        navigation.navigate("ReminderEditor", { reminderId: reminder.id })
      }
    >
      <Card>
        {meter ? (
          <MeterCardHeader meter={meter} {...headerProps} />
        ) : (
          <CardHeader
            leading={<IconCircle icon="bell-outline" />}
            title={t("reminders.allMeters")}
            {...headerProps}
          />
        )}
        <Divider />
        <Row>
          <AppText variant="label" color="secondaryText">
            {formatNextNotification()}
          </AppText>
          <AppText variant="labelStrong" color="primary">
            {t("common.edit")}
          </AppText>
        </Row>
      </Card>
    </Touchable>
  );
}

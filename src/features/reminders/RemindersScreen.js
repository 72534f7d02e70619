import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import IconButton from "../../../components/IconButton";
import TabScreen from "../../../components/TabScreen";
import { selectActiveMeters } from "../../redux/recordSelectors";
import {
  selectActiveReminders,
  selectContractNotices,
} from "../../redux/reminderSelectors";
import ReminderList from "./ReminderList";

export default function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meters = useSelector(selectActiveMeters);
  const reminders = useSelector(selectActiveReminders);
  const contractNotices = useSelector(selectContractNotices);
  const title = t("common.tabs.reminders");

  function handleAdd() {
    navigation.navigate("ReminderEditor");
  }

  if (meters.length === 0) {
    return (
      <TabScreen title={title}>
        <EmptyState
          icon="bell-outline"
          title={t("reminders.noMeter.title")}
          message={t("reminders.noMeter.message")}
        >
          <Button
            label={t("reminders.noMeter.action")}
            icon="plus"
            onPress={() => navigation.navigate("MeterEditor", {})}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  if (reminders.length === 0 && contractNotices.length === 0) {
    return (
      <TabScreen title={title}>
        <EmptyState
          icon="bell-ring-outline"
          title={t("reminders.empty.title")}
          message={t("reminders.empty.message")}
        >
          <Button label={t("reminders.add")} icon="plus" onPress={handleAdd} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={title}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          isTonal
          label={t("reminders.add")}
          onPress={handleAdd}
        />
      }
    >
      <ReminderList reminders={reminders} contractNotices={contractNotices} />
    </TabScreen>
  );
}

import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import ListGroup from "../../../components/ListGroup";
import Notice from "../../../components/Notice";
import SwitchRow from "../../../components/SwitchRow";
import { useServices } from "../../context/ServicesContext";
import { useCommit } from "../../hooks/useCommit";
import { commitActions } from "../../redux/commitThunks";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import { useNotificationPermission } from "../reminders/useNotificationPermission";

export default function TrialReminderSwitch() {
  const { t } = useTranslation();
  const { links } = useServices();
  const commit = useCommit();
  const { trialReminder } = useSelector(selectSettings);
  const { isMissing, requestPermission } = useNotificationPermission();

  async function handleChange(isEnabled) {
    const isSaved = await commit(
      commitActions([settingsChanged({ trialReminder: isEnabled })]),
    );
    if (isSaved && isEnabled && isMissing) await requestPermission();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t("pro.trialReminder.title")}
          subtitle={t("pro.trialReminder.subtitle")}
          value={trialReminder}
          onChange={handleChange}
        />
      </ListGroup>
      {trialReminder && isMissing && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t("pro.trialReminder.denied")}
        >
          <Button
            label={t("common.openSettings")}
            variant="text"
            isCompact
            onPress={() => links.openSettings()}
          />
        </Notice>
      )}
    </>
  );
}

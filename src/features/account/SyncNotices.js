import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { useFormatters } from "../../hooks/useFormatters";
import { selectSettings } from "../../redux/settingsSlice";
import {
  selectQuarantine,
  selectSetupStep,
  selectSyncPhase,
} from "../../redux/syncSelectors";
import KeptMetersNotice from "./KeptMetersNotice";

export default function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { isOnboarded } = useSelector(selectSettings);
  const phase = useSelector(selectSyncPhase);
  const setupStep = useSelector(selectSetupStep);
  const quarantineCount = useSelector(selectQuarantine).length;
  // A pull that brings meters ends onboarding.
  const isAccountEmpty =
    !isOnboarded &&
    quarantineCount === 0 &&
    (phase === "synced" || setupStep === "createPhrase");

  return (
    <>
      <KeptMetersNotice />
      {quarantineCount > 0 && !setupStep && (
        <Notice
          tone="warning"
          title={t("account.quarantine.title", {
            count: quarantineCount,
            formattedCount: formatNumber(quarantineCount),
          })}
          message={t("account.quarantine.message")}
        />
      )}
      {isAccountEmpty && (
        <Notice
          title={t("account.empty.title")}
          message={t("account.empty.message")}
        >
          <Button
            label={t("account.empty.action")}
            variant="text"
            isCompact
            onPress={() => navigation.goBack()}
          />
        </Notice>
      )}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { selectIsSyncPaused } from "../../redux/syncSelectors";
import KeptMetersNotice from "./KeptMetersNotice";

/** Renders nothing unless sync needs the user's attention. */
export default function SyncHomeNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSyncPaused = useSelector(selectIsSyncPaused);
  if (!isSyncPaused) return <KeptMetersNotice />;

  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={t("account.paused.title")}
      message={t("account.paused.message")}
    >
      <Button
        label={t("account.paused.action")}
        variant="text"
        isCompact
        onPress={() => navigation.navigate("Account")}
      />
    </Notice>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { selectSyncWarning } from "../../redux/syncSelectors";
import KeptMetersNotice from "./KeptMetersNotice";

/** Renders nothing unless sync needs the user's attention. */
export default function SyncHomeNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warning = useSelector(selectSyncWarning);
  if (!warning) return <KeptMetersNotice />;

  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={t(`account.${warning}.title`)}
      message={t(`account.${warning}.message`)}
    >
      <Button
        label={t(`account.${warning}.action`)}
        variant="text"
        isCompact
        onPress={() => navigation.navigate("Account")}
      />
    </Notice>
  );
}

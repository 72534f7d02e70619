import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListRow from "../../../components/ListRow";
import { selectAccount, selectSyncPhase } from "../../redux/syncSelectors";
import SyncPhasePill from "./SyncPhasePill";

export default function AccountSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const phase = useSelector(selectSyncPhase);

  return (
    <ListRow
      icon="cloud-lock-outline"
      title={t("account.title")}
      subtitle={account ? account.email : t("account.localOnly")}
      badge={account && <SyncPhasePill phase={phase} />}
      onPress={() => navigation.navigate("Account")}
    />
  );
}

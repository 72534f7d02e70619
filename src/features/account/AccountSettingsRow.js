import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListRow from "../../../components/ListRow";
import { selectIsSignedIn, selectSyncPhase } from "../../redux/syncSelectors";
import SyncPhasePill from "./SyncPhasePill";

export default function AccountSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const phase = useSelector(selectSyncPhase);

  return (
    <ListRow
      icon="cloud-lock-outline"
      title={t("account.title")}
      subtitle={!isSignedIn && t("account.localOnly")}
      badge={isSignedIn && <SyncPhasePill phase={phase} />}
      onPress={() => navigation.navigate("Account")}
    />
  );
}

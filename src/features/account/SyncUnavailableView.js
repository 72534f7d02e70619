import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectSettings } from "../../redux/settingsSlice";

export default function SyncUnavailableView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnboarded } = useSelector(selectSettings);

  return (
    <Screen title={t("account.title")}>
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("account.unavailable.title")}
        message={t("account.unavailable.message")}
      >
        <Button
          label={
            isOnboarded
              ? t("account.unavailable.openBackups")
              : t("account.unavailable.restoreBackup")
          }
          variant="tonal"
          onPress={() =>
            navigation.navigate(isOnboarded ? "ImportExport" : "RestoreBackup")
          }
        />
      </EmptyState>
    </Screen>
  );
}

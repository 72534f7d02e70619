import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import SectionTitle from "../../../components/SectionTitle";
import TabScreen from "../../../components/TabScreen";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../hooks/useFormatters";
import { selectBinnedMeters } from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import AccountSettingsRow from "../account/AccountSettingsRow";
import ProSettingsRow from "../pro/ProSettingsRow";
import PreferenceRows from "./PreferenceRows";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { formatDate } = useFormatters();
  const { lastBackupAt } = useSelector(selectSettings);
  const binnedCount = useSelector(selectBinnedMeters).length;

  return (
    <TabScreen title={t("common.tabs.settings")}>
      <ListGroup>
        <ProSettingsRow />
        <AccountSettingsRow />
      </ListGroup>

      <SectionTitle title={t("settings.preferences")} />
      <PreferenceRows />

      <SectionTitle title={t("settings.data")} />
      <ListGroup>
        <ListRow
          icon="home-city-outline"
          title={t("properties.title")}
          onPress={() => navigation.navigate("Properties")}
        />
        <ListRow
          icon="tag-outline"
          title={t("tariffs.title")}
          onPress={() => navigation.navigate("TariffOverview")}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t("settings.importExport")}
          subtitle={
            lastBackupAt
              ? t("settings.lastBackup", { date: formatDate(lastBackupAt) })
              : t("settings.noBackup")
          }
          onPress={() => navigation.navigate("ImportExport")}
        />
        <ListRow
          icon="delete-outline"
          title={t("bin.title")}
          value={
            binnedCount > 0 &&
            t("properties.meterCount", { count: binnedCount })
          }
          onPress={() => navigation.navigate("Bin")}
        />
      </ListGroup>

      <SectionTitle title={t("settings.about")} />
      <ListGroup>
        <ListRow
          icon="shield-lock-outline"
          title={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="text-box-outline"
          title={t("legal.terms.title")}
          onPress={() => navigation.navigate("Terms")}
        />
      </ListGroup>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("settings.version", { version: appVersion })}
      </AppText>
    </TabScreen>
  );
}

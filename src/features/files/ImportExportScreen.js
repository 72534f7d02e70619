import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Screen from "../../../components/Screen";
import SectionTitle from "../../../components/SectionTitle";
import BackupCard from "../backup/BackupCard";

export default function ImportExportScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen title={t("backup.hub.title")}>
      <BackupCard />
      <ListGroup>
        <ListRow
          icon="backup-restore"
          title={t("backup.restore.title")}
          subtitle={t("backup.hub.restoreHint")}
          onPress={() => navigation.navigate("RestoreBackup")}
        />
      </ListGroup>
      <SectionTitle title={t("backup.hub.spreadsheets")} />
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t("csv.import.title")}
          subtitle={t("backup.hub.importHint")}
          onPress={() => navigation.navigate("CsvImport")}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t("csv.export.title")}
          subtitle={t("backup.hub.exportHint")}
          onPress={() => navigation.navigate("CsvExport")}
        />
      </ListGroup>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("backup.hub.alwaysFree")}
      </AppText>
    </Screen>
  );
}

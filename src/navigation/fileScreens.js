import RestoreBackupScreen from "../features/backup/RestoreBackupScreen";
import CsvExportScreen from "../features/csv/CsvExportScreen";
import CsvImportScreen from "../features/csv/CsvImportScreen";
import ImportExportScreen from "../features/files/ImportExportScreen";
import { Stack } from "./stack";

export function renderFileScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen name="CsvExport" component={CsvExportScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </Stack.Group>
  );
}

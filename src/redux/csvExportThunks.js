import { serializeReadingsCsv } from "../domain/csv/serializeReadingsCsv";
import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { collectUtf8Chunks } from "../utils/collectUtf8Chunks";
import { runTaskAsync } from "../utils/runTaskAsync";
import { selectSettings } from "./settingsSlice";

/** Opens the share sheet with a CSV file of `series`, entries of `selectExportableSeries`. */
export function shareCsv(series, taskOptions) {
  return async (_dispatch, getState, { clock, files }) => {
    const { language } = selectSettings(getState());
    const task = collectUtf8Chunks((appendText) =>
      serializeReadingsCsv(series, { language }, appendText),
    );
    const chunks = await runTaskAsync(task, taskOptions);
    const meterName = series.length === 1 ? series[0].meter.name : "";
    const name = buildFileName(
      ["Meterblick", meterName, toLocalDate(clock.getNow())],
      "csv",
    );
    await files.shareTextFile({ name, mimeType: "text/csv", chunks });
    return {};
  };
}

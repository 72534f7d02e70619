import { serializeReadingsCsv } from "../domain/csv/serializeReadingsCsv";
import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { createTextWriter } from "../utils/createTextWriter";
import { selectSettings } from "./settingsSlice";

/** Opens the share sheet with a CSV file of `series`, entries of `selectExportableSeries`. */
export function shareCsv(series, taskOptions) {
  return async (_dispatch, getState, { clock, files }) => {
    const { language } = selectSettings(getState());
    const writeContent = createTextWriter(
      (appendText) => serializeReadingsCsv(series, { language }, appendText),
      taskOptions,
    );
    const meterName = series.length === 1 ? series[0].meter.name : "";
    const name = buildFileName(
      ["Meterblick", meterName, toLocalDate(clock.getNow())],
      "csv",
    );
    await files.shareTextFile({ name, mimeType: "text/csv", writeContent });
    return {};
  };
}

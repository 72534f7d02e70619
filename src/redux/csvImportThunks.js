import { createImportRecords } from "../domain/csv/importing/importRecords";
import { planImport } from "../domain/csv/importing/planImport";
import {
  getFileTitle,
  suggestTargets,
} from "../domain/csv/importing/suggestTargets";
import { MAX_CSV_MEGABYTES } from "../domain/csv/limits";
import { analyzeCsv, remapTable } from "../domain/csv/parseReadingsCsv";
import { getNextSortIndex } from "../domain/meters/meterOrder";
import { readTextFile } from "../utils/readTextFile";
import { runTaskAsync, scaleTaskOptions } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { selectImportContext } from "./fileSelectors";
import { selectSettings } from "./settingsSlice";

/*
 * An import in progress is a `draft`, held by the screen: the result of
 * `analyzeCsv` with `fileName` and `answers`, and later `targets`, `plan` and
 * the `context` that the plan is valid for. Each step resolves to `{ draft }`
 * or `{ error }`. Only `commitCsvImport` changes the store.
 */

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

export function openCsvFile(file, taskOptions) {
  return async (_dispatch, getState, { clock }) => {
    if (WORKBOOK_EXTENSION.test(file.name))
      return { error: { code: "workbook" } };
    const { text, error } = await readTextFile(
      file,
      MAX_CSV_MEGABYTES,
      scaleTaskOptions(taskOptions, 0, 0.3),
    );
    if (error) return { error };

    const { language } = selectSettings(getState());
    const analysis = await runTaskAsync(
      analyzeCsv(text, { language, now: clock.getNow() }),
      scaleTaskOptions(taskOptions, 0.3, 1),
    );
    return analysis.error
      ? analysis
      : { draft: { ...analysis, fileName: file.name, answers: {} } };
  };
}

/** Reads the table again with other `roles` or `answers`. The targets are suggested anew afterwards. */
export function changeCsvMapping(
  { table, fileName },
  { roles, answers },
  taskOptions,
) {
  return async (_dispatch, getState, { clock }) => {
    const { language } = selectSettings(getState());
    const task = remapTable(table, {
      roles,
      answers,
      language,
      now: clock.getNow(),
    });
    const analysis = await runTaskAsync(task, taskOptions);
    return analysis.error
      ? analysis
      : { draft: { ...analysis, fileName, answers } };
  };
}

/** Adds the plan for `draft.targets`, or for the suggested targets if it has none. */
export function planCsvImport(draft, taskOptions) {
  return async (_dispatch, getState) => {
    const context = selectImportContext(getState());
    const fileTitle = getFileTitle(draft.table, draft.fileName);
    const targets =
      draft.targets ?? suggestTargets(draft.series, context, fileTitle);
    const plan = await runTaskAsync(
      planImport(draft.series, targets, context),
      taskOptions,
    );
    return { draft: { ...draft, targets, plan, context } };
  };
}

/**
 * Stores the planned records in one commit. If the stored data changed since
 * the plan, as a sync can cause, it stores nothing and resolves to the error
 * "outdatedPlan" together with a newly planned `draft`.
 */
export function commitCsvImport(draft, taskOptions) {
  return async (dispatch, getState, { clock, random }) => {
    const task = createImportRecords(draft.plan, {
      createId: () => random.createUuid(),
      sortIndex: getNextSortIndex(draft.context.meters),
      now: clock.getNow(),
    });
    const upserts = await runTaskAsync(
      task,
      scaleTaskOptions(taskOptions, 0, 0.4),
    );

    const baseState = getState();
    const commit = commitInBatches(
      { baseState, upserts },
      scaleTaskOptions(taskOptions, 0.4, 1),
    );
    const isPlanCurrent = selectImportContext(baseState) === draft.context;
    if (isPlanCurrent && (await dispatch(commit))) return { draft };

    return {
      ...(await dispatch(planCsvImport(draft, taskOptions))),
      error: { code: "outdatedPlan" },
    };
  };
}

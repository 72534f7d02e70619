import { useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { selectRegionCode } from "../../redux/appSlice";
import { runTaskAsync } from "../../utils/runTaskAsync";
import { createDocumentLocale } from "./documents/documentLocale";

/**
 * Builds the document of `createTask(locale)` in `language` and outputs it. An
 * action is "share" or "print". `progress` is null unless building takes long.
 */
export function useDocumentOutput(createTask, language) {
  const { printer } = useServices();
  const regionCode = useSelector(selectRegionCode);
  const { isRunning, progress, error, run, cancel } = useAsyncTask();
  const [latestAction, setLatestAction] = useState(null);

  async function outputDocument(action, taskOptions) {
    const locale = createDocumentLocale({ language, regionCode });
    const document = await runTaskAsync(createTask(locale), taskOptions);
    taskOptions.onProgress(null);
    await (action === "print"
      ? printer.printDocument(document)
      : printer.sharePdf(document));
  }

  function startOutput(action) {
    setLatestAction(action);
    run(
      (taskOptions) => outputDocument(action, taskOptions),
      `${action}Failed`,
    );
  }

  return {
    runningAction: isRunning ? latestAction : null,
    progress,
    error,
    startOutput,
    cancelOutput: cancel,
  };
}

import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { selectRegionCode } from "../../redux/appSlice";
import { runTaskAsync, TaskCancelledError } from "../../utils/runTaskAsync";
import { createDocumentLocale } from "./documents/documentLocale";

/**
 * Builds the document of `createTask(locale)` in `language` and outputs it. An
 * action is "share" or "print". `progress` is null unless building takes long.
 */
export function useDocumentOutput(createTask, language) {
  const { t } = useTranslation();
  const { crashReporter, printer } = useServices();
  const showToast = useToast();
  const regionCode = useSelector(selectRegionCode);
  const [runningAction, setRunningAction] = useState(null);
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startOutput(action) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setRunningAction(action);
    try {
      const document = await runTaskAsync(
        createTask(createDocumentLocale({ language, regionCode })),
        {
          signal: controllerRef.current.signal,
          onProgress: setProgress,
        },
      ).finally(() => setProgress(null));
      await (action === "print"
        ? printer.printDocument(document)
        : printer.sharePdf(document));
    } catch (error) {
      if (error instanceof TaskCancelledError) return;
      crashReporter.captureException(error);
      showToast(t(`reports.actions.${action}Failed`));
    } finally {
      controllerRef.current = null;
      setRunningAction(null);
    }
  }

  return {
    runningAction,
    progress,
    startOutput,
    cancelOutput: () => controllerRef.current?.abort(),
  };
}

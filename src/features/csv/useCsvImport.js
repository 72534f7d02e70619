import { useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { assignRole } from "../../domain/csv/mapping/columnRoles";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import {
  changeCsvMapping,
  commitCsvImport,
  openCsvFile,
  planCsvImport,
} from "../../redux/csvImportThunks";

/** The state of an import. `step` is "file", "columns", "review" or "done". */
export function useCsvImport() {
  const dispatch = useDispatch();
  const { files, haptics } = useServices();
  const task = useAsyncTask();
  const [{ step, draft }, setState] = useState({ step: "file", draft: null });

  /** Takes the operation's draft, and advances to `nextStep` unless it also reports an error. */
  function runStep(nextStep, operation, failureCode = "readFailed") {
    return task.run(async (options) => {
      const result = await operation(options);
      if (result?.draft)
        setState({ step: result.error ? step : nextStep, draft: result.draft });
      return result;
    }, failureCode);
  }

  function pickFile() {
    runStep("columns", async (options) => {
      const file = await files.pickFile();
      return file && dispatch(openCsvFile(file, options));
    });
  }

  function changeMapping(roles, answers) {
    runStep("columns", (options) =>
      dispatch(changeCsvMapping(draft, { roles, answers }, options)),
    );
  }

  function changeRole(column, role) {
    const { [column]: _obsoleteAnswer, ...answers } = draft.answers;
    changeMapping(assignRole(draft.mapping.roles, column, role), answers);
  }

  function answerQuestion(column, format) {
    changeMapping(draft.mapping.roles, { ...draft.answers, [column]: format });
  }

  function reviewTargets(targets) {
    runStep("review", (options) =>
      dispatch(planCsvImport({ ...draft, targets }, options)),
    );
  }

  function changeTarget(index, target) {
    reviewTargets(
      draft.targets.map((current, currentIndex) =>
        currentIndex === index ? target : current,
      ),
    );
  }

  async function commitImport() {
    const result = await runStep(
      "done",
      (options) => dispatch(commitCsvImport(draft, options)),
      "saveFailed",
    );
    if (result) haptics.notifySuccess();
  }

  function goBack() {
    task.clearError();
    setState(
      step === "review"
        ? { step: "columns", draft }
        : { step: "file", draft: null },
    );
  }

  return {
    step,
    draft,
    task,
    pickFile,
    changeRole,
    answerQuestion,
    startReview: () => reviewTargets(draft.targets),
    changeTarget,
    commitImport,
    goBack,
  };
}

import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import TaskProgressSheet from "../../../components/TaskProgressSheet";
import ColumnsStep from "./ColumnsStep";
import DoneStep from "./DoneStep";
import FileStep from "./FileStep";
import ReviewStep from "./ReviewStep";
import { useCsvImport } from "./useCsvImport";

export default function CsvImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { step, draft, task, ...actions } = useCsvImport();

  // The iOS back swipe would leave the whole import instead of one step.
  useEffect(() => {
    navigation.setOptions({
      gestureEnabled: step === "file" || step === "done",
    });
  }, [navigation, step]);

  return (
    <>
      {step === "file" && (
        <FileStep task={task} onPickFile={actions.pickFile} />
      )}
      {step === "columns" && (
        <ColumnsStep
          draft={draft}
          task={task}
          onChangeRole={actions.changeRole}
          onAnswer={actions.answerQuestion}
          onContinue={actions.startReview}
          onBack={actions.goBack}
        />
      )}
      {step === "review" && (
        <ReviewStep
          draft={draft}
          task={task}
          onChangeTarget={actions.changeTarget}
          onImport={actions.commitImport}
          onBack={actions.goBack}
        />
      )}
      {step === "done" && <DoneStep draft={draft} />}
      <TaskProgressSheet task={task} title={t("csv.import.progress")} />
    </>
  );
}

import { useTranslation } from "react-i18next";

import CardList from "../../../components/CardList";
import { useCountTexts } from "../files/useCountTexts";
import ImportStepScreen from "./ImportStepScreen";
import PlanSummary from "./PlanSummary";
import SeriesCard from "./SeriesCard";

function findErrorCode({ hasProblem, readingCount }) {
  if (hasProblem) return "problem";
  return readingCount === 0 ? "nothingNew" : null;
}

export default function ReviewStep({
  draft,
  task,
  onChangeTarget,
  onImport,
  onBack,
}) {
  const { t } = useTranslation();
  const { formatCount } = useCountTexts();
  const errorCode = findErrorCode(draft.plan);

  return (
    <ImportStepScreen
      title={t("csv.review.title")}
      task={task}
      actionLabel={
        errorCode
          ? t("csv.review.import")
          : formatCount("csv.review.action", draft.plan.readingCount)
      }
      blockingHint={errorCode && t(`csv.stepErrors.${errorCode}`)}
      onAction={onImport}
      onBack={onBack}
    >
      <CardList
        header={
          !draft.plan.hasProblem && (
            <PlanSummary draft={draft} title={t("csv.review.summary")} />
          )
        }
        items={draft.targets.map((target, index) => ({ target, index }))}
        getKey={({ index }) => String(index)}
        renderItem={({ index }) => (
          <SeriesCard
            draft={draft}
            index={index}
            onChange={(target) => onChangeTarget(index, target)}
          />
        )}
      />
    </ImportStepScreen>
  );
}

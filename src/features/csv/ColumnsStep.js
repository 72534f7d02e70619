import { useTranslation } from "react-i18next";

import CardList from "../../../components/CardList";
import ListGroup from "../../../components/ListGroup";
import SectionTitle from "../../../components/SectionTitle";
import { SELECTABLE_ROLES } from "../../domain/csv/mapping/columnRoles";
import { isLeftOut } from "../../domain/csv/seriesWarnings";
import ColumnRow from "./ColumnRow";
import ErrorReport from "./ErrorReport";
import FilePreview from "./FilePreview";
import FormatQuestion from "./FormatQuestion";
import ImportStepScreen from "./ImportStepScreen";
import SeriesWarning from "./SeriesWarning";

const COLUMNS_PER_CARD = 12;

function groupColumns(roles) {
  const columns = [...roles.keys()].filter((column) =>
    SELECTABLE_ROLES.includes(roles[column]),
  );
  return Array.from(
    { length: Math.ceil(columns.length / COLUMNS_PER_CARD) },
    (_, index) =>
      columns.slice(index * COLUMNS_PER_CARD, (index + 1) * COLUMNS_PER_CARD),
  );
}

function findErrorCode({ mapping, answers, series }) {
  if (!mapping.roles.includes("date")) return "dateColumn";
  if (!mapping.roles.includes("value")) return "valueColumn";
  if (mapping.questions.some(({ column }) => !answers[column]))
    return "question";
  return series.length === 0 ? "noReadings" : null;
}

export default function ColumnsStep({
  draft,
  task,
  onChangeRole,
  onAnswer,
  onContinue,
  onBack,
}) {
  const { t } = useTranslation();
  const { table, mapping, answers, series, errors } = draft;
  const errorCode = findErrorCode(draft);

  const header = (
    <>
      {mapping.questions.map((question) => (
        <FormatQuestion
          key={question.column}
          question={question}
          answer={answers[question.column]}
          onAnswer={onAnswer}
        />
      ))}
      {!errorCode && series.every(isLeftOut) && (
        <SeriesWarning series={series[0]} />
      )}
      <FilePreview draft={draft} />
      <ErrorReport errors={errors} />
      <SectionTitle title={t("csv.columns.section")} />
    </>
  );

  return (
    <ImportStepScreen
      title={t("csv.columns.title")}
      task={task}
      actionLabel={t("common.continue")}
      blockingHint={errorCode && t(`csv.stepErrors.${errorCode}`)}
      onAction={onContinue}
      onBack={onBack}
    >
      <CardList
        header={header}
        items={groupColumns(mapping.roles)}
        getKey={(columns) => String(columns[0])}
        renderItem={(columns) => (
          <ListGroup>
            {columns.map((column) => (
              <ColumnRow
                key={column}
                table={table}
                column={column}
                columnRole={mapping.roles[column]}
                onChange={onChangeRole}
              />
            ))}
          </ListGroup>
        )}
      />
    </ImportStepScreen>
  );
}

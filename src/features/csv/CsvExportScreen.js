import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import ListGroup from "../../../components/ListGroup";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import SelectRow from "../../../components/SelectRow";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { shareCsv } from "../../redux/csvExportThunks";
import { selectExportableSeries } from "../../redux/fileSelectors";
import ExportSummary from "./ExportSummary";

const ALL_METERS = "";

export default function CsvExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useAsyncTask();
  const allSeries = useSelector(selectExportableSeries);
  const [meterId, setMeterId] = useState(route.params?.meterId ?? ALL_METERS);
  const series = allSeries.filter(
    ({ meter }) => meterId === ALL_METERS || meter.id === meterId,
  );

  if (series.length === 0) {
    return (
      <Screen title={t("csv.export.title")}>
        <EmptyState
          icon="table-off"
          title={t("csv.export.emptyTitle")}
          message={t("csv.export.empty")}
        >
          <Button
            label={t("csv.showMeters")}
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </EmptyState>
      </Screen>
    );
  }

  function handleExport() {
    task.run((options) => dispatch(shareCsv(series, options)), "writeFailed");
  }

  const options = [
    { value: ALL_METERS, label: t("csv.export.allMeters") },
    ...allSeries.map(({ meter, propertyName }) => ({
      value: meter.id,
      label: meter.name,
      description: propertyName,
    })),
  ];
  const footer = (
    <>
      {task.error && (
        <Notice tone="error" message={t("backup.errors.writeFailed")} />
      )}
      <Button
        icon="share-variant-outline"
        label={t("csv.export.action")}
        isLoading={task.isRunning}
        onPress={handleExport}
      />
    </>
  );

  return (
    <Screen title={t("csv.export.title")} footer={footer}>
      <ExportSummary series={series} />
      <ListGroup>
        <SelectRow
          icon="counter"
          title={t("csv.export.meter")}
          options={options}
          value={meterId}
          onChange={setMeterId}
        />
      </ListGroup>
      <Notice tone="neutral" message={t("csv.export.hint")} />
      <TaskProgressSheet task={task} title={t("csv.export.progress")} />
    </Screen>
  );
}

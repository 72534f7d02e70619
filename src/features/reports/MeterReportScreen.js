import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectMeterSource } from "../../redux/reportSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import MeterReportForm from "./MeterReportForm";

export default function MeterReportScreen({ navigation, route }) {
  const { meterId } = route.params;
  const { t } = useTranslation();
  const source = useSelector((state) => selectMeterSource(state, meterId));
  const { meter, readings } = source;
  const title = t("reports.meter.title");

  if (!meter || meter.deletedAt)
    return <UnavailableMeterScreen meter={meter} title={title} />;
  if (readings.length > 0) return <MeterReportForm source={source} />;

  return (
    <Screen title={title}>
      <EmptyState
        icon="file-document-outline"
        title={t("reports.meter.emptyTitle")}
        message={t("reports.meter.emptyMessage")}
      >
        <Button
          icon="plus"
          label={t("common.addReading")}
          onPress={() => navigation.navigate("AddReading", { meterId })}
        />
      </EmptyState>
    </Screen>
  );
}

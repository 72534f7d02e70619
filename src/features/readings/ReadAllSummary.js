import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import MeterIcon from "../../../components/MeterIcon";
import Pill from "../../../components/Pill";
import Screen from "../../../components/Screen";
import { selectReadingSummary } from "../../redux/readingSelectors";
import TrendPill from "./TrendPill";
import { useReadingTexts } from "./useReadingTexts";

function SummaryRow({ meter, readingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatChange, formatDuration, formatReading } =
    useReadingTexts(meter);
  const summary = useSelector((state) =>
    selectReadingSummary(state, meter.id, readingId),
  );
  const rowProps = {
    leading: <MeterIcon meter={meter} size={36} />,
    title: meter.name,
  };

  if (!summary)
    return (
      <ListRow
        {...rowProps}
        badge={<Pill label={t("readings.readAll.skipped")} />}
      />
    );

  const { reading, interval, trend } = summary;
  return (
    <ListRow
      {...rowProps}
      subtitle={
        interval
          ? `${formatChange(interval.usage)} ${formatDuration(interval.durationMs)}`
          : `${t("readings.list.first")} · ${formatReading(reading)}`
      }
      badge={trend && <TrendPill meter={meter} trend={trend} />}
      onPress={() =>
        navigation.navigate("ReadingResult", { meterId: meter.id, readingId })
      }
    />
  );
}

export default function ReadAllSummary({
  property,
  meters,
  readingIdsByMeterId,
  onReadSkipped,
  onDone,
}) {
  const { t } = useTranslation();
  const savedCount = meters.filter(({ id }) => readingIdsByMeterId[id]).length;
  const isComplete = savedCount === meters.length;

  return (
    <Screen
      title={t("readings.readAll.title")}
      isModal
      footer={
        <>
          {!isComplete && (
            <Button
              label={t("readings.readAll.readSkipped")}
              variant="tonal"
              onPress={onReadSkipped}
            />
          )}
          <Button label={t("common.done")} onPress={onDone} />
        </>
      }
    >
      <Card>
        <CardHeader
          leading={
            isComplete ? (
              <IconCircle icon="check" tone="success" />
            ) : (
              <IconCircle icon="format-list-checks" />
            )
          }
          title={t("readings.readAll.summary", {
            savedCount,
            count: meters.length,
          })}
          subtitle={property.name}
        />
      </Card>
      <ListGroup>
        {meters.map((meter) => (
          <SummaryRow
            key={meter.id}
            meter={meter}
            readingId={readingIdsByMeterId[meter.id]}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

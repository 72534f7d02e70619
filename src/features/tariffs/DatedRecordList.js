import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import ListGroup from "../../../components/ListGroup";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import SectionTitle from "../../../components/SectionTitle";
import Touchable from "../../../components/Touchable";
import { listValidityPeriods } from "../../domain/tariffs/validity";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { spacing } from "../../theme/metrics";

function PeriodRow({ period, amount, details, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { record, lastDate, isCurrent, isUpcoming } = period;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Row>
          <AppText variant="captionStrong" color="secondaryText">
            {lastDate
              ? formatDateRange(record.validFrom, lastDate)
              : t("tariffs.from", { date: formatDate(record.validFrom) })}
          </AppText>
          {isCurrent && <Pill tone="success" label={t("tariffs.current")} />}
          {isUpcoming && <Pill tone="primary" label={t("tariffs.upcoming")} />}
        </Row>
        <AppText variant={isCurrent ? "heading" : "bodyStrong"}>
          {amount}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="label" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/**
 * Lists tariffs or advance payments, newest first. `textKey` is the prefix of
 * its translations, and `describeRecord` returns `{ amount, details }`.
 */
export default function DatedRecordList({
  records,
  textKey,
  describeRecord,
  onAdd,
  onEdit,
}) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);

  if (records.length === 0) {
    return (
      <>
        <SectionTitle title={t(`${textKey}.listTitle`)} />
        <Card>
          <AppText variant="label" color="secondaryText">
            {t(`${textKey}.empty`)}
          </AppText>
          <Button
            variant="tonal"
            icon="plus"
            label={t(`${textKey}.add`)}
            onPress={onAdd}
          />
        </Card>
      </>
    );
  }

  return (
    <>
      <SectionTitle
        title={t(`${textKey}.listTitle`)}
        action={
          <Button
            isCompact
            variant="text"
            icon="plus"
            label={t(`${textKey}.add`)}
            onPress={onAdd}
          />
        }
      />
      <ListGroup>
        {listValidityPeriods(records, now).map((period) => (
          <PeriodRow
            key={period.record.id}
            period={period}
            onPress={() => onEdit(period.record.id)}
            {...describeRecord(period.record)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});

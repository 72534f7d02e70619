import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import IconCircle from "../../../components/IconCircle";
import ValueRow from "../../../components/ValueRow";
import { summarizeSeries } from "../../domain/csv/summarizeSeries";
import { useFormatters } from "../../hooks/useFormatters";
import { useCountTexts } from "../files/useCountTexts";

const MAX_SERIES = 2;

/** Shows the first and the last reading of a series as the mapping reads them. */
export default function FilePreview({ draft: { fileName, series } }) {
  const { t } = useTranslation();
  const { formatDateTime, formatExactNumber } = useFormatters();
  const { formatContents } = useCountTexts();
  const { readingCount } = summarizeSeries(series);

  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon="file-table-outline" />}
        title={fileName}
        subtitle={formatContents({ meterCount: series.length, readingCount })}
      />
      {series.slice(0, MAX_SERIES).map(({ name, readings }, index) => (
        <Fragment key={index}>
          <Divider />
          <AppText variant="overline" color="secondaryText">
            {series.length > 1 && name ? name : t("csv.columns.preview")}
          </AppText>
          {[...new Set([readings[0], readings.at(-1)])].map(
            ({ takenAt, value }) => (
              <ValueRow
                key={takenAt}
                label={formatDateTime(takenAt)}
                value={formatExactNumber(value)}
              />
            ),
          )}
        </Fragment>
      ))}
      {series.length > MAX_SERIES && (
        <AppText variant="caption" color="secondaryText">
          {t("csv.columns.moreMeters", { count: series.length - MAX_SERIES })}
        </AppText>
      )}
    </Card>
  );
}

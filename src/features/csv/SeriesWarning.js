import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { findSeriesWarning } from "../../domain/csv/seriesWarnings";

export default function SeriesWarning({ series }) {
  const { t } = useTranslation();
  const warning = findSeriesWarning(series);
  if (!warning) return null;

  const { code, text } = warning;
  return (
    <Notice
      tone="warning"
      title={t(`csv.warnings.${code}.title`, { text })}
      message={t(`csv.warnings.${code}.message`, { text })}
    />
  );
}

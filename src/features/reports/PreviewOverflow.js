import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";

/** A screen calculates and draws this many meters at most; the document has all of them. */
export const MAX_PREVIEW_COUNT = 8;

export default function PreviewOverflow({ meterCount }) {
  const { t } = useTranslation();
  if (meterCount <= MAX_PREVIEW_COUNT) return null;

  return (
    <AppText variant="label" color="secondaryText" isCentered>
      {t("reports.moreMeters", { count: meterCount - MAX_PREVIEW_COUNT })}
    </AppText>
  );
}

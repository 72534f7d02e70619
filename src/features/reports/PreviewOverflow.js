import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";

export default function PreviewOverflow({ omittedMeterCount }) {
  const { t } = useTranslation();
  if (omittedMeterCount === 0) return null;

  return (
    <AppText variant="label" color="secondaryText" isCentered>
      {t("reports.moreMeters", { count: omittedMeterCount })}
    </AppText>
  );
}

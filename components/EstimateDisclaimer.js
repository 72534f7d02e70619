import { useTranslation } from "react-i18next";

import AppText from "./AppText";

/** Accompanies every estimated amount of money. */
export default function EstimateDisclaimer() {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {t("common.estimateDisclaimer")}
    </AppText>
  );
}

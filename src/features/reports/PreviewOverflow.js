import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";

/** `count` is the number of meters that the document has but its preview omits. */
export default function PreviewOverflow({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;

  return (
    <AppText variant="label" color="secondaryText" isCentered>
      {t("reports.moreMeters", { count })}
    </AppText>
  );
}

import { useTranslation } from "react-i18next";

import Pill from "../../../components/Pill";

export default function DuePill({ isOverdue }) {
  const { t } = useTranslation();

  return (
    <Pill
      icon="clock-outline"
      tone={isOverdue ? "warning" : "primary"}
      label={isOverdue ? t("home.overdue") : t("home.due")}
    />
  );
}

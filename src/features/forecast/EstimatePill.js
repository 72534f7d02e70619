import { useTranslation } from "react-i18next";

import Pill from "../../../components/Pill";

export default function EstimatePill({ isRough }) {
  const { t } = useTranslation();

  return isRough ? (
    <Pill tone="warning" label={t("forecast.pill.roughEstimate")} />
  ) : (
    <Pill label={t("common.estimate")} />
  );
}

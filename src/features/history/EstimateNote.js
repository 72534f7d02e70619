import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";

/** Says how usage is estimated. `basis` is a result of `describeEstimator`. */
export default function EstimateNote({ meter, basis }) {
  const { t } = useTranslation();
  const { formatDateRange, formatQuantity } = useFormatters();
  const now = useSelector(selectNow);
  const { method, window, dailyUsage, usesLastBill } = basis;

  return (
    <AppText variant="caption" color="secondaryText">
      {t(`history.methods.${usesLastBill ? "lastBill" : method}`, {
        dates: formatDateRange(window.startMs, window.endMs, now),
        quantity: formatQuantity(dailyUsage, meter.unit),
      })}
    </AppText>
  );
}

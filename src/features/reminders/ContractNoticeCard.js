import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import { supportsTariffCheck } from "../../domain/forecast/tariffCheck";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import MeterCardHeader from "./MeterCardHeader";

export default function ContractNoticeCard({
  meter,
  lastCancellationDate,
  daysLeft,
  isUrgent,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = useSelector(selectNow);

  return (
    <Card>
      <MeterCardHeader
        meter={meter}
        subtitle={t("reminders.contract.ends", {
          date: formatDate(meter.contractEnd, now),
        })}
      />
      <Row>
        <AppText variant="bodyStrong">
          {t("reminders.contract.cancelBy", {
            date: formatDate(lastCancellationDate, now),
          })}
        </AppText>
        <Pill
          tone={isUrgent ? "warning" : "neutral"}
          label={
            daysLeft === 0
              ? t("reminders.contract.lastDay")
              : t("reminders.contract.daysLeft", { count: daysLeft })
          }
        />
      </Row>
      {supportsTariffCheck(meter) && (
        <Button
          label={t("reminders.contract.checkTariff")}
          icon="swap-horizontal"
          variant="tonal"
          isCompact
          onPress={() =>
            navigation.navigate("TariffCheck", { meterId: meter.id })
          }
        />
      )}
    </Card>
  );
}

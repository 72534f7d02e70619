import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Figure from "../../../components/Figure";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeterListLabel } from "../../redux/meterLabelSelectors";

export default function NextReadingCard({ dueDate, daysLeft, meters }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useSelector(selectNow);
  const meterListLabel = useSelector((state) =>
    selectMeterListLabel(state, meters),
  );

  return (
    <Card accessible>
      <Row>
        <AppText variant="overline" color="secondaryText">
          {t("reminders.nextReading")}
        </AppText>
        <Pill tone="success" icon="check" label={t("reminders.upToDate")} />
      </Row>
      <View>
        <Figure
          variant="display"
          value={formatRelativeDate(dueDate, now)}
          suffix={daysLeft > 1 && t("reminders.inDays", { count: daysLeft })}
        />
        <AppText variant="label" color="secondaryText">
          {meterListLabel}
        </AppText>
      </View>
    </Card>
  );
}

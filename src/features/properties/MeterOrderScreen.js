import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import Screen from "../../../components/Screen";
import { selectPropertyMeters } from "../../redux/propertySelectors";
import MeterOrderCard from "./MeterOrderCard";

/** Each move is stored at once. */
export default function MeterOrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const meters = useSelector((state) =>
    selectPropertyMeters(state, route.params.propertyId),
  );

  return (
    <Screen
      title={t("properties.order.title")}
      isScrollable={false}
      footer={
        <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      }
    >
      <CardList
        items={meters.map((meter, index) => ({ meter, index }))}
        getKey={({ meter }) => meter.id}
        header={
          <AppText variant="label" color="secondaryText">
            {t("properties.order.explanation")}
          </AppText>
        }
        renderItem={(item) => (
          <MeterOrderCard {...item} meterCount={meters.length} />
        )}
      />
    </Screen>
  );
}

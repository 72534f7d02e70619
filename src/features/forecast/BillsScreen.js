import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import SectionTitle from "../../../components/SectionTitle";
import TabScreen from "../../../components/TabScreen";
import { selectAreBillsLocked } from "../../redux/forecastSelectors";
import { selectMeterListItems } from "../../redux/propertySelectors";
import BillCard from "./BillCard";
import BillTotals from "./BillTotals";
import LockedState from "./LockedState";

function renderItem({ meter, sectionTitle }) {
  return (
    <>
      {Boolean(sectionTitle) && <SectionTitle title={sectionTitle} />}
      <BillCard meterId={meter.id} />
    </>
  );
}

export default function BillsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useSelector(selectMeterListItems);
  const isLocked = useSelector(selectAreBillsLocked);

  if (items.length === 0) {
    return (
      <TabScreen title={t("common.tabs.bills")}>
        <EmptyState
          icon="radar"
          title={t("forecast.bills.empty.title")}
          message={t("forecast.bills.empty.message")}
        >
          <Button
            icon="plus"
            label={t("meters.add")}
            onPress={() => navigation.navigate("MeterEditor")}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t("common.tabs.bills")} isScrollable={false}>
      <CardList
        items={items}
        getKey={({ meter }) => meter.id}
        renderItem={renderItem}
        header={
          isLocked ? (
            <Card isUnpadded>
              <LockedState feature="radar" />
            </Card>
          ) : (
            <BillTotals />
          )
        }
      />
    </TabScreen>
  );
}

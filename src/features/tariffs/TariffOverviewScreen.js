import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import ListGroup from "../../../components/ListGroup";
import MeterIcon from "../../../components/MeterIcon";
import Screen from "../../../components/Screen";
import SectionTitle from "../../../components/SectionTitle";
import { selectMeterListItems } from "../../redux/propertySelectors";
import TariffSummaryRow from "./TariffSummaryRow";

function renderItem({ meter, sectionTitle }) {
  return (
    <>
      {Boolean(sectionTitle) && <SectionTitle title={sectionTitle} />}
      <ListGroup>
        <TariffSummaryRow
          meter={meter}
          leading={<MeterIcon meter={meter} />}
          title={meter.name}
        />
      </ListGroup>
    </>
  );
}

export default function TariffOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const items = useSelector(selectMeterListItems);

  if (items.length === 0) {
    return (
      <Screen title={t("tariffs.title")}>
        <EmptyState
          icon="tag-outline"
          title={t("tariffs.noMeters.title")}
          message={t("tariffs.noMeters.message")}
        >
          <Button
            icon="plus"
            label={t("meters.add")}
            onPress={() => navigation.navigate("MeterEditor")}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t("tariffs.title")} isScrollable={false}>
      <CardList
        items={items}
        getKey={({ meter }) => meter.id}
        renderItem={renderItem}
      />
    </Screen>
  );
}

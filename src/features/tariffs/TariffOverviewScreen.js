import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import ListGroup from "../../../components/ListGroup";
import MeterIcon from "../../../components/MeterIcon";
import Screen from "../../../components/Screen";
import SectionTitle from "../../../components/SectionTitle";
import { selectPropertyGroups } from "../../redux/propertySelectors";
import TariffSummaryRow from "./TariffSummaryRow";

function renderGroup({ property, meters }) {
  return (
    <>
      <SectionTitle title={property.name} />
      <ListGroup>
        {meters.map((meter) => (
          <TariffSummaryRow
            key={meter.id}
            meter={meter}
            leading={<MeterIcon meter={meter} />}
            title={meter.name}
          />
        ))}
      </ListGroup>
    </>
  );
}

export default function TariffOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const groups = useSelector(selectPropertyGroups).filter(
    ({ meters }) => meters.length > 0,
  );

  if (groups.length === 0) {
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
        items={groups}
        getKey={({ property }) => property.id}
        renderItem={renderGroup}
      />
    </Screen>
  );
}

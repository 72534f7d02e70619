import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Icon from "../../../components/Icon";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { selectPropertyMeters } from "../../redux/propertySelectors";

export default function PropertyCard({ property, onPress }) {
  const { t } = useTranslation();
  const meterCount = useSelector(
    (state) => selectPropertyMeters(state, property.id).length,
  );

  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="home-outline" />}
        title={property.name}
        subtitle={t("properties.meterCount", { count: meterCount })}
        trailing={<Icon name="dots-horizontal" />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectPropertyGroups } from "../../redux/propertySelectors";
import PropertyActionSheet from "./PropertyActionSheet";
import PropertyCard from "./PropertyCard";

export default function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const groups = useSelector(selectPropertyGroups);
  const [selectedPropertyId, setSelectedPropertyId] = useState(null);
  const selectedGroup = groups.find(
    ({ property }) => property.id === selectedPropertyId,
  );
  const addButton = (
    <Button
      icon="plus"
      label={t("properties.add")}
      onPress={() => navigation.navigate("PropertyEditor")}
    />
  );

  if (groups.length === 0) {
    return (
      <Screen title={t("properties.title")}>
        <EmptyState
          icon="home-city-outline"
          title={t("properties.empty.title")}
          message={t("properties.empty.message")}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("properties.title")}
      isScrollable={false}
      footer={addButton}
    >
      <CardList
        items={groups}
        getKey={({ property }) => property.id}
        renderItem={(group) => (
          <PropertyCard
            {...group}
            onOpenActions={() => setSelectedPropertyId(group.property.id)}
          />
        )}
      />
      {selectedGroup && (
        <PropertyActionSheet
          {...selectedGroup}
          onClose={() => setSelectedPropertyId(null)}
        />
      )}
    </Screen>
  );
}

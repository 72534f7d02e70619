import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectProperties } from "../../redux/recordSelectors";
import PropertyCard from "./PropertyCard";
import PropertyMenu from "./PropertyMenu";

export default function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);
  const [menuProperty, setMenuProperty] = useState(null);
  const addButton = (
    <Button
      icon="plus"
      label={t("properties.add")}
      onPress={() => navigation.navigate("PropertyEditor")}
    />
  );

  if (properties.length === 0) {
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
        items={properties}
        getKey={({ id }) => id}
        renderItem={(property) => (
          <PropertyCard
            property={property}
            onPress={() => setMenuProperty(property)}
          />
        )}
      />
      {menuProperty && (
        <PropertyMenu
          property={menuProperty}
          onClose={() => setMenuProperty(null)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Button from "../../../components/Button";
import CardHeader from "../../../components/CardHeader";
import IconButton from "../../../components/IconButton";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import { spacing } from "../../theme/metrics";
import OrderedMeterRow from "./OrderedMeterRow";

// At a larger text size the name needs the width of the icon.
const MAX_ICON_FONT_SCALE = 1.3;

export default function PropertyCard({ property, meters, onOpenActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;

  return (
    <ListGroup>
      <View style={styles.header}>
        <View style={styles.title}>
          <CardHeader
            leading={hasIcon && <IconCircle icon="home-outline" />}
            title={property.name}
            subtitle={t("properties.meterCount", { count: meters.length })}
          />
        </View>
        <IconButton
          icon="dots-horizontal"
          label={t("properties.actions", { name: property.name })}
          onPress={onOpenActions}
        />
      </View>
      {meters.map((meter, index) => (
        <OrderedMeterRow
          key={meter.id}
          meter={meter}
          index={index}
          meterCount={meters.length}
        />
      ))}
      <Button
        isCompact
        variant="text"
        icon="plus"
        label={t("meters.add")}
        onPress={() =>
          navigation.navigate("MeterEditor", { propertyId: property.id })
        }
        style={styles.addButton}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  addButton: { alignSelf: "stretch", marginVertical: spacing.xs },
});

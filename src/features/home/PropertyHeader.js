import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import Row from "../../../components/Row";
import {
  MISSING_PROPERTY_ID,
  selectPropertyMeters,
} from "../../redux/propertySelectors";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/metrics";

const MIN_TITLE_WIDTH = 110;

export default function PropertyHeader({ property, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const meterCount = useSelector(
    (state) => selectPropertyMeters(state, property.id).length,
  );
  const params = { propertyId: property.id };

  return (
    <Row style={styles.header}>
      <AppText
        role="heading"
        variant="overline"
        color="secondaryText"
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      >
        {property.name}
      </AppText>
      {property.id !== MISSING_PROPERTY_ID && (
        <View style={styles.actions}>
          {meterCount > 1 && (
            <Button
              label={t("home.readAll")}
              aria-label={t("home.readAllIn", { name: property.name })}
              variant="text"
              isCompact
              onPress={() => navigation.navigate("ReadAll", params)}
            />
          )}
          {meterCount === 0 && (
            <Button
              label={t("home.addMeterHere")}
              variant="text"
              isCompact
              onPress={() => navigation.navigate("MeterEditor", params)}
            />
          )}
          <IconButton
            icon="dots-horizontal"
            color="primary"
            label={t("home.propertyMenu", { name: property.name })}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
  title: { flexGrow: 1, paddingVertical: spacing.md },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginLeft: "auto",
  },
});

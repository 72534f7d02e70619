import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/metrics";

export default function PropertyHeader({ property, meterCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { propertyId: property.id };

  return (
    <Row style={styles.header}>
      <AppText
        role="heading"
        variant="overline"
        color="secondaryText"
        style={styles.title}
      >
        {property.name}
      </AppText>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
  title: { flex: 1, paddingVertical: spacing.md },
});

import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import MeterIcon from "../../../components/MeterIcon";
import Row from "../../../components/Row";
import { useCommit } from "../../hooks/useCommit";
import { moveMeterInProperty } from "../../redux/propertyThunks";
import { spacing } from "../../theme/metrics";

function OrderedMeterRow({ meter, index, meterCount }) {
  const { t } = useTranslation();
  const commit = useCommit();

  function handleMove(toIndex) {
    commit(moveMeterInProperty(meter.propertyId, index, toIndex));
  }

  return (
    <Row style={styles.row}>
      <View style={styles.meter}>
        <MeterIcon meter={meter} size={32} />
        <AppText variant="labelStrong" style={styles.name}>
          {meter.name}
        </AppText>
      </View>
      {meterCount > 1 && (
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            color="secondaryText"
            label={t("properties.moveUp", { name: meter.name })}
            isDisabled={index === 0}
            onPress={() => handleMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            color="secondaryText"
            label={t("properties.moveDown", { name: meter.name })}
            isDisabled={index === meterCount - 1}
            onPress={() => handleMove(index + 1)}
          />
        </View>
      )}
    </Row>
  );
}

export default memo(OrderedMeterRow);

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingLeft: 22,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  meter: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: 18 },
  name: { flexShrink: 1 },
  buttons: { flexDirection: "row", marginLeft: "auto" },
});

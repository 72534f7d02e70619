import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import MeterIcon from "../../../components/MeterIcon";
import { useCommit } from "../../hooks/useCommit";
import { moveMeterInProperty } from "../../redux/propertyThunks";
import { spacing } from "../../theme/metrics";

export default function OrderedMeterRow({ meter, index, meterCount }) {
  const { t } = useTranslation();
  const commit = useCommit();

  function handleMove(toIndex) {
    commit(moveMeterInProperty(meter.propertyId, index, toIndex));
  }

  return (
    <View style={styles.row}>
      <MeterIcon meter={meter} size={32} />
      <AppText variant="labelStrong" style={styles.name}>
        {meter.name}
      </AppText>
      {meterCount > 1 && (
        <>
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
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingLeft: 22,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1, marginLeft: 18 },
});

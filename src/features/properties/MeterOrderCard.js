import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import IconButton from "../../../components/IconButton";
import MeterIcon from "../../../components/MeterIcon";
import { useCommit } from "../../hooks/useCommit";
import { moveMeterInProperty } from "../../redux/propertyThunks";
import { spacing } from "../../theme/metrics";

export default function MeterOrderCard({ meter, index, meterCount }) {
  const { t } = useTranslation();
  const commit = useCommit();

  function handleMove(toIndex) {
    commit(moveMeterInProperty(meter.propertyId, index, toIndex));
  }

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={meter} />}
        title={meter.name}
        subtitle={meter.number}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              isTonal
              icon="arrow-up"
              label={t("properties.order.moveUp", { name: meter.name })}
              isDisabled={index === 0}
              onPress={() => handleMove(index - 1)}
            />
            <IconButton
              isTonal
              icon="arrow-down"
              label={t("properties.order.moveDown", { name: meter.name })}
              isDisabled={index === meterCount - 1}
              onPress={() => handleMove(index + 1)}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm, marginLeft: "auto" },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "../../../components/IconButton";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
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
    <ListGroup>
      <ListRow
        leading={<MeterIcon meter={meter} size={32} />}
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
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.xs },
});

import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CounterCells, {
  listCounterCells,
} from "../../../components/CounterCells";
import { radii, spacing } from "../../theme/metrics";

const MAX_CELL_WIDTH = 26;
const MAX_COUNTER_WIDTH = 236;
const CELL_GAP = 2;

/** Draws the counter that the form's `digits` and `decimals` describe. */
export default function CounterPreview() {
  const { t } = useTranslation();
  const { type, digits, decimals } = useFormikContext().values;
  const cells = listCounterCells({ digits, decimals }, "", "");
  const cellWidth = Math.min(
    MAX_CELL_WIDTH,
    MAX_COUNTER_WIDTH / cells.length - CELL_GAP,
  );

  return (
    <Card isUnpadded tone={type} style={styles.card}>
      <CounterCells
        cells={cells}
        cellWidth={cellWidth}
        cellHeight={38}
        gap={CELL_GAP}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("meters.counterPreview")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});

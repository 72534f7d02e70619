import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { PHRASE_WORD_COUNT } from "../../domain/sync/recoveryPhrase";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";

const MASKED_WORDS = Array(PHRASE_WORD_COUNT).fill("••••••");
// Fits a position and a word of eight letters, the longest in the word list.
const MIN_CELL_WIDTH = 120;
const POSITION_WIDTH = 18;

/** The numbered words of `phrase`, or masks if it is null. */
export default function PhraseWords({ phrase }) {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const words = phrase?.split(" ") ?? MASKED_WORDS;

  return (
    <Card aria-hidden={!phrase} style={styles.grid}>
      {words.map((word, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.cell,
            {
              minWidth: MIN_CELL_WIDTH * fontScale,
              backgroundColor: colors.neutralContainer,
            },
          ]}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            isTabular
            style={[styles.position, { minWidth: POSITION_WIDTH * fontScale }]}
          >
            {index + 1}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={phrase ? "text" : "secondaryText"}
          >
            {word}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    borderRadius: radii.sm,
  },
  position: { textAlign: "right" },
});

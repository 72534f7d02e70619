import { StyleSheet } from "react-native";

import { spacing } from "../../src/theme/metrics";
import Card from "../Card";
import SectionTitle from "../SectionTitle";

/** A card of related fields. */
export default function FormSection({ title, children }) {
  return (
    <>
      {Boolean(title) && <SectionTitle title={title} />}
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});

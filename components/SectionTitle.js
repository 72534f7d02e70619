import { StyleSheet } from "react-native";

import { spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Row from "./Row";

/** `action` is usually a compact text Button. */
export default function SectionTitle({ title, action }) {
  return (
    <Row style={action ? styles.withAction : styles.withoutAction}>
      <AppText role="heading" variant="overline" color="secondaryText">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { marginTop: spacing.sm },
  // The action's touch target is taller than the title.
  withAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});

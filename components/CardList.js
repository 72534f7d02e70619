import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";

/** A virtualised list with the margins and gaps of a scrollable Screen. */
export default function CardList({ items, getKey, renderItem, header }) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      // Otherwise an item that is inserted at the top would start out above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  item: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

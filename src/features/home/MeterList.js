import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import EmptyState from "../../../components/EmptyState";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import { spacing } from "../../theme/metrics";
import MeterCard from "./MeterCard";
import PropertyHeader from "./PropertyHeader";

function listItems(groups) {
  return groups.flatMap(({ property, meters }) => [
    { key: property.id, type: "property", property, meterCount: meters.length },
    ...meters.map((meter, index) => ({
      key: meter.id,
      type: "meter",
      meter,
      isFirst: index === 0,
    })),
  ]);
}

function renderItem({ item }) {
  if (item.type === "property")
    return (
      <PropertyHeader property={item.property} meterCount={item.meterCount} />
    );

  return (
    <View style={!item.isFirst && styles.followingCard}>
      <MeterCard meter={item.meter} />
    </View>
  );
}

/** The list is virtualised, so only the visible cards calculate their figures. */
export default function MeterList({ groups, header }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const hasTariff = useSelector(
    (state) => Object.keys(state.tariffs).length > 0,
  );
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={listItems(groups)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title={t("home.noMatch.title")}
          message={t("home.noMatch.message")}
        />
      }
      ListFooterComponent={
        hasTariff && groups.length > 0 ? <EstimateDisclaimer /> : null
      }
      ListFooterComponentStyle={styles.followingCard}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  followingCard: { paddingTop: spacing.md },
});

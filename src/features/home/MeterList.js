import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import EmptyState from "../../../components/EmptyState";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import { filterPropertyGroups } from "../../domain/meters/meterSearch";
import { selectPropertyGroups } from "../../redux/propertySelectors";
import { selectHasCosts } from "../../redux/tariffSelectors";
import { spacing } from "../../theme/metrics";
import MeterCard from "./MeterCard";
import PropertyHeader from "./PropertyHeader";

function listItems(groups) {
  return groups.flatMap(({ property, meters }) => [
    { key: property.id, type: "property", property },
    ...meters.map((meter, index) => ({
      key: meter.id,
      type: "meter",
      meter,
      isFirst: index === 0,
    })),
  ]);
}

/** The list is virtualised, so only the visible cards calculate their figures. */
export default function MeterList({ query, header, onOpenPropertyMenu }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const groups = filterPropertyGroups(useSelector(selectPropertyGroups), query);
  const hasCosts = useSelector(selectHasCosts);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query]);

  function renderItem({ item }) {
    if (item.type === "property")
      return (
        <PropertyHeader
          property={item.property}
          onOpenMenu={() => onOpenPropertyMenu(item.property)}
        />
      );

    return (
      <View style={!item.isFirst && styles.followingCard}>
        <MeterCard meter={item.meter} />
      </View>
    );
  }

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
        hasCosts && groups.length > 0 ? <EstimateDisclaimer /> : null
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
  header: { gap: spacing.md, paddingTop: spacing.xs },
  followingCard: { paddingTop: spacing.md },
});

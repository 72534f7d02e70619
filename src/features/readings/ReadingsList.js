import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import EmptyState from "../../../components/EmptyState";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import { useColors } from "../../hooks/useColors";
import {
  selectReadingsNewestFirst,
  selectReadingsToReview,
  selectReadingSummary,
} from "../../redux/readingSelectors";
import { selectMeter } from "../../redux/recordSelectors";
import { radii, spacing } from "../../theme/metrics";
import ReadingRow from "./ReadingRow";
import ReadingSheet from "./ReadingSheet";
import SwipeableRow from "./SwipeableRow";
import { useReadingActions } from "./useReadingActions";

/** The readings of a meter, newest first. `header` and `footer` scroll with them. */
export default function ReadingsList({ meterId, header, footer }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedId, setSelectedId] = useState(null);
  const meter = useSelector((state) => selectMeter(state, meterId));
  const readings = useSelector((state) =>
    selectReadingsNewestFirst(state, meterId),
  );
  const readingsToReview = useSelector((state) =>
    selectReadingsToReview(state, meterId),
  );
  const selectedSummary = useSelector(
    (state) => selectedId && selectReadingSummary(state, meterId, selectedId),
  );
  const { editReading, confirmDeletion } = useReadingActions(meter);

  function renderItem({ item: reading, index }) {
    return (
      <View
        style={[
          styles.item,
          index === 0 && styles.firstItem,
          index === readings.length - 1 && styles.lastItem,
          { borderColor: colors.border },
        ]}
      >
        <SwipeableRow
          itemKey={reading.id}
          onPress={() => setSelectedId(reading.id)}
          onEdit={() => editReading(reading)}
          onDelete={() => confirmDeletion(reading)}
        >
          <ReadingRow meter={meter} reading={reading} />
        </SwipeableRow>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={readings}
        keyExtractor={(reading) => reading.id}
        renderItem={renderItem}
        // By default the list would scroll a newly added first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {readingsToReview.length > 0 && (
              <Card tone="warning" isUnpadded>
                <ListRow
                  leading={<Icon name="alert-outline" color="warning" />}
                  title={t("readings.list.reviewCount", {
                    count: readingsToReview.length,
                  })}
                  onPress={() => setSelectedId(readingsToReview.at(-1).id)}
                />
              </Card>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="counter"
            tone={meter.type}
            title={t("readings.list.emptyTitle")}
            message={t("readings.list.emptyMessage")}
          />
        }
        ListFooterComponent={
          footer && <View style={styles.footer}>{footer}</View>
        }
      />
      {selectedSummary && (
        <ReadingSheet
          meter={meter}
          summary={selectedSummary}
          onEdit={editReading}
          onDelete={confirmDeletion}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  item: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastItem: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});

import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";
import RadioRow from "../../../components/RadioRow";
import Sheet from "../../../components/Sheet";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";

/** Selects the period that ends at `readings[readingIndex]`. The list is virtualised, as it can have thousands of rows. */
export default function ReadingPeriodRow({
  title,
  readings,
  readingIndex,
  onChange,
}) {
  const { formatDateRange } = useFormatters();
  const now = useSelector(selectNow);
  const [isOpen, setIsOpen] = useState(false);

  function formatPeriod(index) {
    return formatDateRange(
      readings[index - 1].takenAt,
      readings[index].takenAt,
      now,
    );
  }

  function handleSelect(index) {
    setIsOpen(false);
    onChange(index);
  }

  return (
    <>
      <ListRow
        title={title}
        value={formatPeriod(readingIndex)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <Card isUnpadded role="radiogroup" style={styles.list}>
            <FlashList
              data={[...readings.keys()].slice(1).reverse()}
              ItemSeparatorComponent={Divider}
              renderItem={({ item: index }) => (
                <RadioRow
                  title={formatPeriod(index)}
                  isSelected={index === readingIndex}
                  onPress={() => handleSelect(index)}
                />
              )}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: 400, flexShrink: 1 },
});

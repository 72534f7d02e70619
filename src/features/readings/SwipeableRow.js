import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { useColors } from "../../hooks/useColors";
import { getToneColors } from "../../theme/colors";
import { spacing } from "../../theme/metrics";

function SwipeAction({ icon, label, tone, onPress }) {
  const { backgroundColor } = getToneColors(useColors(), tone);

  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A pressable row with Edit and Delete behind it. A new `itemKey` closes a row that the list recycles. */
export default function SwipeableRow({
  itemKey,
  onPress,
  onEdit,
  onDelete,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef(null);
  const [openKey, setOpenKey] = useState(null);
  const isOpen = openKey === itemKey;
  if (openKey !== null && !isOpen) setOpenKey(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  // Neither the end of the swipe nor the tap that closes the row counts as a press.
  function handlePress() {
    if (!isOpen) onPress();
  }

  function closeAndRun(action) {
    swipeableRef.current?.close();
    action();
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        <SwipeAction
          icon="pencil-outline"
          label={t("common.edit")}
          tone="primary"
          onPress={() => closeAndRun(onEdit)}
        />
        <SwipeAction
          icon="delete-outline"
          label={t("common.delete")}
          tone="error"
          onPress={() => closeAndRun(onDelete)}
        />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenKey(itemKey)}
      onSwipeableClose={() => setOpenKey(null)}
    >
      {/* The opaque background covers the actions while the row is pressed. */}
      <View style={{ backgroundColor: colors.surface }}>
        <Touchable
          accessibilityHint={t("readings.list.rowHint")}
          onPress={handlePress}
        >
          {children}
        </Touchable>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 76,
    paddingHorizontal: spacing.sm,
  },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import IconButton from "./IconButton";
import ScreenLayout from "./ScreenLayout";

/** A stack screen. `isModal` shows a close button instead of a back button; `action` is an IconButton. */
export default function Screen({
  title,
  action,
  isModal,
  onBack,
  ...layoutProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const header = (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? "close" : "chevron-left"}
        label={isModal ? t("common.close") : t("common.back")}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="subheading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );

  return <ScreenLayout header={header} {...layoutProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import { spacing } from "../../theme/metrics";

/** `pageIndex` 0 is the latest year. */
export default function YearPager({
  title,
  subtitle,
  detail,
  pageIndex,
  pageCount,
  onChange,
}) {
  const { t } = useTranslation();

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t("history.previousYear")}
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="labelStrong" isCentered>
          {title}
        </AppText>
        {[subtitle, detail].filter(Boolean).map((text) => (
          <AppText
            key={text}
            variant="caption"
            color="secondaryText"
            isCentered
          >
            {text}
          </AppText>
        ))}
      </View>
      <IconButton
        icon="chevron-right"
        label={t("history.nextYear")}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
  },
  titles: { flex: 1 },
});

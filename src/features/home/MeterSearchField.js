import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "../../../components/IconButton";
import TextField from "../../../components/TextField";
import { spacing } from "../../theme/metrics";

export default function MeterSearchField({ query, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <TextField
        icon="magnify"
        label={t("home.search")}
        placeholder={t("home.search")}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          query !== "" && (
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("home.clearSearch")}
              onPress={() => onChange("")}
              style={styles.clear}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  clear: { marginRight: -spacing.sm },
});

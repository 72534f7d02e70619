import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";

/** White in both themes, because Apple and Google do not allow a sign-in button in an app's own colours. */
export default function ProviderButton({ provider, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors.printBackground,
          borderColor: colors.inputBorder,
        },
      ]}
    >
      <Icon name={provider} color="printText" />
      <AppText variant="bodyStrong" color="printText" isCentered>
        {t("account.signIn.continueWith", {
          provider: t(`account.providers.${provider}`),
        })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});

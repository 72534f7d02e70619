import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { calculateYearlySaving } from "../../domain/entitlement/calculateYearlySaving";
import { useColors } from "../../hooks/useColors";
import { spacing } from "../../theme/metrics";
import PlanCard from "./PlanCard";

/** `CheckoutFooter` reports offers that are slow or have failed. */
export default function PlanPicker({ checkout }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { offers, offersStatus, selectedOffer, selectPlan, status } = checkout;

  if (offersStatus === "failed") return null;
  if (!offers) {
    return (
      <Card accessible aria-busy style={styles.loadingCard}>
        <ActivityIndicator color={colors.primary} />
        <AppText variant="label" color="secondaryText" isCentered>
          {t("pro.loadingPrices")}
        </AppText>
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("pro.plan")} style={styles.plans}>
      {offers.map((offer) => (
        <PlanCard
          key={offer.plan}
          offer={offer}
          savingPercent={
            offer.plan === "yearly" ? calculateYearlySaving(offers) : undefined
          }
          isSelected={offer === selectedOffer}
          isDisabled={status === "loading"}
          onPress={() => selectPlan(offer.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the two plans, so that nothing moves when they arrive.
  loadingCard: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 160,
  },
  plans: { gap: spacing.sm },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import Notice from "../../../components/Notice";

/** Qualifies the cost of `summary`, or says why it has none. */
export default function CostNote({ meter, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = summary.cost?.isPriceAssumed
    ? "priceAssumed"
    : summary.costError;
  const needsGasFactors = reason === "noGasFactors";
  // Allocators normally have no price.
  const isExpected =
    reason === "noTariff" && meter.type === "heatCostAllocator";

  return (
    <>
      {reason && !isExpected && (
        <Notice message={t(`history.costNotes.${reason}`)}>
          <Button
            label={needsGasFactors ? t("meters.edit") : t("tariffs.title")}
            variant="text"
            isCompact
            onPress={() =>
              navigation.navigate(needsGasFactors ? "MeterEditor" : "Tariffs", {
                meterId: meter.id,
              })
            }
          />
        </Notice>
      )}
      {summary.cost && <EstimateDisclaimer />}
    </>
  );
}

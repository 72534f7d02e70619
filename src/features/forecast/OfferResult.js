import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import Notice from "../../../components/Notice";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import CostBar from "./CostBar";
import Headline from "./Headline";

function getSavingAppearance(saving) {
  if (saving.greaterThan(0)) return { kind: "cheaper", tone: "success" };
  return saving.lessThan(0)
    ? { kind: "moreExpensive", tone: "warning" }
    : { kind: "equal", tone: "neutral" };
}

/** Sets the offer's first year and its later years against the current tariff. */
export default function OfferResult({ meter, evaluation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWholeMoney } = useFormatters();
  const { currentTariff, firstYear, laterYears, offerCost } = evaluation;

  function formatAmount(amount) {
    return formatWholeMoney(amount, offerCost.currency);
  }

  function formatSaving(saving) {
    return t(`forecast.check.${getSavingAppearance(saving).kind}.difference`, {
      amount: formatAmount(saving.abs()),
    });
  }

  if (!currentTariff) {
    return (
      <>
        <Card>
          <Headline
            label={t("forecast.check.offerCosts")}
            value={formatAmount(firstYear.cost)}
            suffix={t("forecast.check.inFirstYear")}
          />
          <Divider color="border" />
          <ValueRow
            label={t("forecast.check.laterYears")}
            value={formatAmount(laterYears.cost)}
          />
        </Card>
        <Notice message={t("forecast.check.noCurrentTariff")}>
          <Button
            isCompact
            variant="text"
            label={t("forecast.states.noTariff.action")}
            onPress={() =>
              navigation.navigate("TariffEditor", { meterId: meter.id })
            }
          />
        </Notice>
      </>
    );
  }

  const { kind, tone } = getSavingAppearance(firstYear.saving);
  const dependsOnBonus = kind === "cheaper" && laterYears.saving.lessThan(0);
  return (
    <>
      <Card>
        <Headline
          label={t(`forecast.check.${kind}.label`)}
          value={formatAmount(firstYear.saving.abs())}
          suffix={t(`forecast.check.${kind}.suffix`)}
          color={tone}
        />
        <Divider color="border" />
        <CostBar
          label={t("forecast.check.currentTariff")}
          value={formatAmount(currentTariff.cost)}
          ratio={currentTariff.costRatio}
          color={`${meter.type}Bar`}
        />
        {["firstYear", "laterYears"].map((name) => (
          <CostBar
            key={name}
            label={t(`forecast.check.${name}`)}
            value={formatAmount(evaluation[name].cost)}
            difference={formatSaving(evaluation[name].saving)}
            ratio={evaluation[name].costRatio}
          />
        ))}
      </Card>
      {dependsOnBonus && (
        <Notice tone="warning" message={t("forecast.check.dependsOnBonus")} />
      )}
    </>
  );
}

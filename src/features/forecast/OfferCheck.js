import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import Screen from "../../../components/Screen";
import {
  createEmptyOfferInput,
  evaluateOffer,
  parseOfferInput,
} from "../../domain/forecast/tariffCheck";
import { useFormatters } from "../../hooks/useFormatters";
import { selectTariffCheckBasis } from "../../redux/forecastSelectors";
import OfferExplanation from "./explanation/OfferExplanation";
import OfferForm from "./OfferForm";
import OfferResult from "./OfferResult";
import ReadingsUsed from "./ReadingsUsed";
import YearlyUsageCard from "./YearlyUsageCard";

/** Alternates between the form and its result. The offer exists only in this component's state. */
export default function OfferCheck({ meter, currency }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const basis = useSelector((state) => selectTariffCheckBasis(state, meter.id));
  const [offerInput, setOfferInput] = useState(() =>
    createEmptyOfferInput(meter, currency),
  );
  const [isEditing, setIsEditing] = useState(true);

  function handleSubmit(values) {
    setOfferInput(values);
    setIsEditing(false);
  }

  if (isEditing)
    return (
      <OfferForm
        basis={basis}
        initialValues={offerInput}
        onSubmit={handleSubmit}
      />
    );

  const evaluation = evaluateOffer(
    basis,
    parseOfferInput(offerInput, meter, language),
  );
  return (
    <Screen
      title={t("forecast.check.title")}
      footer={
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t("forecast.check.edit")}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <OfferResult meter={meter} evaluation={evaluation} />
      <YearlyUsageCard basis={basis} />
      <ReadingsUsed meter={meter} />
      <OfferExplanation basis={basis} evaluation={evaluation} />
      <EstimateDisclaimer />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import { listTransitionChoices } from "../../domain/readings/transitionChoices";
import { ICONS_BY_TRANSITION_KIND } from "./transitionIcons";
import { getTextContext, useReadingTexts } from "./useReadingTexts";

/** Asks why a counter fell or a tank level rose. `onChoose` receives a transition kind. */
export default function LowerValueSheet({
  meter,
  prompt,
  onChoose,
  onEditPrevious,
  onClose,
}) {
  const { t } = useTranslation();
  const { describeNeighbour, formatMeasuredUsage, formatValue } =
    useReadingTexts(meter);
  const { register, previous, value } = prompt;

  return (
    <Sheet
      title={t("readings.prompt.title", {
        context: meter.hasNightRegister ? register.name : getTextContext(meter),
      })}
      onClose={onClose}
      footer={<Button label={t("readings.prompt.correct")} onPress={onClose} />}
    >
      <AppText color="secondaryText">
        {t("readings.prompt.message", {
          value: formatValue(value),
          previous: describeNeighbour(previous, register),
        })}
      </AppText>
      <ListGroup>
        {listTransitionChoices(meter, register, previous, value).map(
          ({ kind, quantity }) => (
            <ListRow
              key={kind}
              leading={
                <IconCircle icon={ICONS_BY_TRANSITION_KIND[kind]} size={36} />
              }
              title={t(`readings.transitions.${kind}`)}
              value={t(`readings.prompt.quantities.${kind}`, {
                quantity: formatMeasuredUsage(quantity),
              })}
              subtitle={t(`readings.prompt.descriptions.${kind}`)}
              onPress={() => onChoose(kind)}
            />
          ),
        )}
        <ListRow
          leading={
            <IconCircle icon="pencil-outline" tone="neutral" size={36} />
          }
          title={t("readings.prompt.editPrevious")}
          subtitle={t("readings.prompt.editPreviousDescription")}
          onPress={onEditPrevious}
        />
      </ListGroup>
    </Sheet>
  );
}

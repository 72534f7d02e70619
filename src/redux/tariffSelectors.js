import { createSelector } from "@reduxjs/toolkit";

import { findTariff } from "../domain/costs/validity";
import { parseLocalDate, toLocalDate } from "../domain/dates";
import { findValidRecord } from "../domain/tariffs/validity";
import { selectNow } from "./appSlice";
import {
  selectActiveMeters,
  selectAdvancePayments,
  selectReadings,
  selectTariffs,
} from "./recordSelectors";
import { selectSettings } from "./settingsSlice";

export function selectCurrentTariff(state, meterId) {
  return findTariff(selectTariffs(state, meterId), selectNow(state));
}

export function selectCurrentAdvancePayment(state, meterId) {
  return findValidRecord(
    selectAdvancePayments(state, meterId),
    toLocalDate(selectNow(state)),
  );
}

/** The currency of a meter's tariffs on `localDate`, by default today. A meter without any has that of the settings. */
export function selectTariffCurrency(state, meterId, localDate) {
  const instant = localDate ? parseLocalDate(localDate) : selectNow(state);
  return (
    findTariff(selectTariffs(state, meterId), instant)?.currency ??
    selectSettings(state).currency
  );
}

export const selectTariffsInCurrency = createSelector(
  [(state) => state.tariffs, (_state, currency) => currency],
  (tariffs, currency) =>
    Object.values(tariffs)
      .flat()
      .filter((tariff) => tariff.currency === currency),
);

/** True if an active meter has the tariff and the two readings that a cost needs. */
export function selectHasCosts(state) {
  return selectActiveMeters(state).some(
    ({ id }) =>
      selectTariffs(state, id).length > 0 &&
      selectReadings(state, id).length > 1,
  );
}

import { createSelector } from "@reduxjs/toolkit";

import { toLocalDate } from "../domain/dates";
import {
  findTariffCurrency,
  findValidRecord,
} from "../domain/tariffs/validity";
import { selectNow } from "./appSlice";
import { selectAdvancePayments, selectTariffs } from "./recordSelectors";
import { selectSettings } from "./settingsSlice";

function selectToday(state) {
  return toLocalDate(selectNow(state));
}

export function selectCurrentTariff(state, meterId) {
  return findValidRecord(selectTariffs(state, meterId), selectToday(state));
}

export function selectCurrentAdvancePayment(state, meterId) {
  return findValidRecord(
    selectAdvancePayments(state, meterId),
    selectToday(state),
  );
}

/** The currency of a meter's tariffs on `localDate`. A meter without any has that of the settings. */
export function selectTariffCurrency(
  state,
  meterId,
  localDate = selectToday(state),
) {
  return (
    findTariffCurrency(selectTariffs(state, meterId), localDate) ??
    selectSettings(state).currency
  );
}

/** The Set of the currencies of all tariffs. */
export const selectUsedCurrencies = createSelector(
  [(state) => state.tariffs],
  (tariffs) => new Set(Object.values(tariffs).map(({ currency }) => currency)),
);

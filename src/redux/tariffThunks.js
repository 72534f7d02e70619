import { commitRecords } from "./commitThunks";
import { selectTariffsInCurrency } from "./tariffSelectors";

/** Adds a tariff, or replaces the one with `id`. */
export function saveTariff({ id, ...fields }) {
  return (dispatch, getState, { random }) =>
    dispatch(
      commitRecords({
        upserts: { tariffs: [{ id: id ?? random.createUuid(), ...fields }] },
      }),
    );
}

export function deleteTariff(tariff) {
  return commitRecords({ removals: { tariffs: [tariff] } });
}

/** Relabels every tariff in `currency` without converting its prices. */
export function replaceTariffCurrency(currency, newCurrency) {
  return (dispatch, getState) => {
    const tariffs = selectTariffsInCurrency(getState(), currency).map(
      (tariff) => ({ ...tariff, currency: newCurrency }),
    );
    return dispatch(commitRecords({ upserts: { tariffs } }));
  };
}

/** Adds an advance payment, or replaces the one with `id`. */
export function saveAdvancePayment({ id, ...fields }) {
  return (dispatch, getState, { random }) =>
    dispatch(
      commitRecords({
        upserts: {
          advancePayments: [{ id: id ?? random.createUuid(), ...fields }],
        },
      }),
    );
}

export function deleteAdvancePayment(advancePayment) {
  return commitRecords({ removals: { advancePayments: [advancePayment] } });
}

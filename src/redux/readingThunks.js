import {
  planDeliveryTariff,
  planDeliveryTariffDeletion,
} from "../domain/readings/deliveryTariff";
import { renumberMeter } from "../domain/readings/meterNumbers";
import { planReadingDeletion } from "../domain/readings/readingDeletion";
import { validateReading } from "../domain/readings/readingValidation";
import { commitRecords } from "./commitThunks";
import { selectCanSaveReading } from "./entitlementSelectors";
import { firstReadingUsed } from "./entitlementSlice";
import { selectReading } from "./readingSelectors";
import { selectMeter, selectReadings, selectTariffs } from "./recordSelectors";
import { selectSettings } from "./settingsSlice";

/**
 * Returns the result of `validateReading`, or the error code "proRequired" if
 * the Pro gate blocks a new reading. Changes nothing.
 */
export function checkReading(reading) {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    const { id, meterId } = reading;
    if (
      !selectCanSaveReading(state, meterId) &&
      !selectReading(state, meterId, id)
    ) {
      return { error: { code: "proRequired" } };
    }
    return validateReading(
      selectMeter(state, meterId),
      selectReadings(state, meterId),
      reading,
      clock.getNow(),
    );
  };
}

/**
 * Commits a new or edited `reading` together with the meter number of its
 * replacement and the tariff of its `deliveryCost`, a total price. Resolves to
 * the stored reading; rejects if `checkReading` reports an error.
 */
export function saveReading(reading, deliveryCost) {
  return async (dispatch, getState, { random }) => {
    const { error, changedReadings } = dispatch(checkReading(reading));
    if (error) throw new Error(`reading is invalid: ${error.code}`);

    const state = getState();
    const { id, meterId } = reading;
    const storedReading = selectReading(state, meterId, id);
    const readings = selectReadings(state, meterId);
    const renumberedMeter = renumberMeter(
      selectMeter(state, meterId),
      readings,
      storedReading,
      reading,
    );
    const tariffChanges = planDeliveryTariff(
      {
        tariffs: selectTariffs(state, meterId),
        readings,
        reading,
        storedReading,
        deliveryCost,
      },
      { id: random.createUuid(), currency: selectSettings(state).currency },
    );

    const upserts = {
      readings: changedReadings,
      meters: renumberedMeter ? [renumberedMeter] : [],
      tariffs: tariffChanges.upserts,
    };
    await dispatch(
      commitRecords(
        { upserts, removals: { tariffs: tariffChanges.removals } },
        storedReading ? [] : [firstReadingUsed()],
      ),
    );
    return selectReading(getState(), meterId, id);
  };
}

export function deleteReading({ id, meterId }) {
  return async (dispatch, getState) => {
    const state = getState();
    // Sync may have deleted the reading while its confirmation was open.
    if (!selectReading(state, meterId, id)) return;

    const readings = selectReadings(state, meterId);
    const tariffs = selectTariffs(state, meterId);
    const { upserts, removals } = planReadingDeletion(
      selectMeter(state, meterId),
      readings,
      id,
    );
    const tariffChanges = planDeliveryTariffDeletion(tariffs, readings, id);

    await dispatch(
      commitRecords({
        upserts: { ...upserts, tariffs: tariffChanges.upserts },
        removals: { ...removals, tariffs: tariffChanges.removals },
      }),
    );
  };
}

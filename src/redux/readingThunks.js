import { createDeliveryTariff } from "../domain/readings/deliveryTariff";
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
    const upserts = { readings: changedReadings };

    const meter = renumberMeter(
      selectMeter(state, meterId),
      selectReadings(state, meterId),
      storedReading,
      reading,
    );
    if (meter) upserts.meters = [meter];

    if (reading.transition?.kind === "delivery" && deliveryCost != null) {
      upserts.tariffs = [
        createDeliveryTariff(
          {
            tariffs: selectTariffs(state, meterId),
            reading,
            storedReading,
            deliveryCost,
          },
          { id: random.createUuid(), currency: selectSettings(state).currency },
        ),
      ];
    }

    const changes = await dispatch(
      commitRecords({ upserts }, storedReading ? [] : [firstReadingUsed()]),
    );
    return changes.upserts.readings[0];
  };
}

export function deleteReading({ id, meterId }) {
  return async (dispatch, getState) => {
    const state = getState();
    // Sync may have deleted the reading while its confirmation was open.
    if (!selectReading(state, meterId, id)) return;

    await dispatch(
      commitRecords(
        planReadingDeletion(
          selectMeter(state, meterId),
          selectReadings(state, meterId),
          id,
        ),
      ),
    );
  };
}

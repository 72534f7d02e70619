import { createMeter } from "../domain/meters/createMeter";
import { getNextSortIndex } from "../domain/meters/meterOrder";
import { updateMeter } from "../domain/meters/updateMeter";
import { DEFAULT_REMINDER } from "../domain/reminders/defaultReminder";
import {
  alignFirstRecord,
  getDefaultValidFrom,
} from "../domain/tariffs/validity";
import { commitRecords } from "./commitThunks";
import {
  selectActiveMeters,
  selectAdvancePayments,
  selectMeter,
  selectReadings,
  selectReminders,
  selectTariffs,
} from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";

/** `property` is `{ id }` of an existing property, or `{ name }` of a new one. */
function resolveProperty(property, random) {
  if (property.id) return { propertyId: property.id, properties: [] };

  const propertyId = random.createUuid();
  return { propertyId, properties: [{ id: propertyId, name: property.name }] };
}

/**
 * Commits a new meter with its optional first `tariff` and `advancePayment`.
 * The first meter also completes onboarding and brings a monthly reminder.
 */
export function addMeter({ fields, property, tariff, advancePayment }) {
  return (dispatch, getState, { clock, random }) => {
    const state = getState();
    const now = clock.getNow();
    const { propertyId, properties } = resolveProperty(property, random);
    const sortIndex = getNextSortIndex(selectActiveMeters(state));
    const meter = createMeter(
      {
        ...fields,
        id: random.createUuid(),
        qrToken: random.createUuid(),
        propertyId,
        sortIndex,
      },
      now,
    );
    const period = {
      meterId: meter.id,
      validFrom: getDefaultValidFrom(meter, [], now),
    };

    const upserts = { properties, meters: [meter] };
    if (tariff)
      upserts.tariffs = [{ id: random.createUuid(), ...period, ...tariff }];
    if (advancePayment)
      upserts.advancePayments = [
        { id: random.createUuid(), ...period, ...advancePayment },
      ];
    if (selectSettings(state).isOnboarded)
      return dispatch(commitRecords({ upserts }));

    if (selectReminders(state).length === 0)
      upserts.reminders = [{ id: random.createUuid(), ...DEFAULT_REMINDER }];
    return dispatch(
      commitRecords({ upserts }, [settingsChanged({ isOnboarded: true })]),
    );
  };
}

/** `fields` are the `changes` of `updateMeter`. */
export function editMeter(meterId, { fields, property }) {
  return (dispatch, getState, { clock, random }) => {
    const state = getState();
    const meter = selectMeter(state, meterId);
    const { propertyId, properties } = resolveProperty(property, random);
    const { meters, readings } = updateMeter(
      meter,
      selectReadings(state, meterId),
      { ...fields, propertyId },
    );

    const change = { meter, updatedMeter: meters[0], now: clock.getNow() };
    const tariffs = alignFirstRecord(selectTariffs(state, meterId), change);
    const advancePayments = alignFirstRecord(
      selectAdvancePayments(state, meterId),
      change,
    );
    return dispatch(
      commitRecords({
        upserts: { properties, meters, readings, tariffs, advancePayments },
      }),
    );
  };
}

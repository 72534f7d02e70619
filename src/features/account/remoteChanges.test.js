import { act } from "@testing-library/react-native";

import {
  buildAdvancePayment,
  buildMeter,
  buildReminder,
  buildTariff,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { buildHousehold } from "../../../testing/syncDevices";
import { recordsChanged } from "../../redux/recordActions";

const RECORDS = {
  ...buildHousehold(),
  tariffs: [buildTariff({ id: "tariff-1" })],
  advancePayments: [buildAdvancePayment({ id: "advance-1" })],
  reminders: [buildReminder({ meterId: "meter-1" })],
};
const METER = { meterId: "meter-1" };
const PROPERTY = { propertyId: "property-1" };

async function applyPull(route, changes) {
  const { services, store } = await renderApp({ records: RECORDS, route });
  await act(async () =>
    store.dispatch(recordsChanged({ ...changes, origin: "remote" })),
  );
  return services.crashReporter.getCapturedErrors();
}

test.each([
  ["MeterDetail", METER],
  ["MeterEditor", METER],
  ["AddReading", METER],
  ["AddReading", { ...METER, readingId: "february" }],
  ["ReplaceMeter", METER],
  ["Tariffs", METER],
  ["TariffEditor", { ...METER, tariffId: "tariff-1" }],
  ["AdvancePaymentEditor", { ...METER, advancePaymentId: "advance-1" }],
  ["BillingRadar", METER],
  ["TariffCheck", METER],
  ["MeterReport", METER],
  ["QrLabel", METER],
  ["CsvExport", METER],
  ["ReminderEditor", { reminderId: "reminder-1" }],
  ["ReadAll", PROPERTY],
  ["PropertyReport", PROPERTY],
])(
  "%s with %j does not crash when a pull deletes its records",
  async (...route) => {
    const errors = await applyPull(route, { removals: RECORDS });

    expect(errors).toEqual([]);
  },
);

// One device adds a register to a meter without readings while another saves the first ones.
test.each(["MeterDetail", "AddReading", "BillingRadar"])(
  "%s does not crash when a merge leaves a night register without values",
  async (routeName) => {
    const errors = await applyPull([routeName, METER], {
      upserts: { meters: [buildMeter({ hasNightRegister: true })] },
    });

    expect(errors).toEqual([]);
  },
);

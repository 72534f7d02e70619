import {
  buildMeter,
  buildProperty,
  buildReminder,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { storeEntitlementReceived } from "./entitlementSlice";
import { selectNotificationRequests } from "./notificationSelectors";
import { recordsChanged } from "./recordActions";
import { settingsChanged } from "./settingsSlice";

async function getFirstRequest(records, actions = []) {
  const store = await createLoadedStore();
  store.dispatch(
    recordsChanged({
      upserts: {
        properties: [buildProperty()],
        reminders: [buildReminder()],
        ...records,
      },
    }),
  );
  actions.forEach((action) => store.dispatch(action));
  return selectNotificationRequests(
    store.getState(),
    new Date("2025-01-10"),
  )[0];
}

test("names one meter and links to Add reading", async () => {
  expect(await getFirstRequest({ meters: [buildMeter()] })).toMatchObject({
    title: "Time to read your meter",
    body: "Electricity: tap to add the reading.",
    url: "meterblick://reading/meter-1",
  });
});

test("names three of a property's meters and links to Read all", async () => {
  const meters = ["A", "B", "C", "D", "E"].map((name) =>
    buildMeter({ id: name, name }),
  );

  expect(await getFirstRequest({ meters })).toMatchObject({
    title: "Time to read 5 meters",
    body: "A, B, C and 2 more: tap to add the readings.",
    url: "meterblick://read-all/property-1",
  });
});

test("names the properties of meters in different ones and links to the Reminders tab", async () => {
  const request = await getFirstRequest({
    properties: [buildProperty(), buildProperty({ id: "loft", name: "Loft" })],
    meters: [buildMeter(), buildMeter({ id: "meter-2", propertyId: "loft" })],
  });

  expect(request).toMatchObject({
    body: "Electricity (Garden flat), Electricity (Loft): tap to add the readings.",
    url: "meterblick://reminders",
  });
});

test.each([
  ["gas", "meterblick://tariff-check/meter-1"],
  ["districtHeating", "meterblick://reminders"],
])("the contract reminder of a %s meter links to %s", async (type, url) => {
  const meter = buildMeter({
    type,
    contractEnd: "2025-12-31",
    noticePeriod: { count: 6, unit: "weeks" },
  });

  expect(
    await getFirstRequest({ meters: [meter], reminders: [] }),
  ).toMatchObject({ title: "Last day to cancel: 19 Nov", url });
});

test.each([
  [
    true,
    "Your paid subscription starts on 10 Feb. To avoid the charge, cancel at least 24 hours before.",
  ],
  [
    false,
    "Pro ends on 10 Feb, and you will not be charged. Your readings stay.",
  ],
])(
  "the trial reminder says what follows when willRenew is %s",
  async (willRenew, body) => {
    const request = await getFirstRequest({}, [
      settingsChanged({ trialReminder: true }),
      storeEntitlementReceived({
        status: "trial",
        expiresAt: "2025-02-10T12:00:00.000Z",
        willRenew,
      }),
    ]);

    expect(request).toMatchObject({ body, url: "meterblick://pro" });
  },
);

import { act, screen } from "@testing-library/react-native";

import { buildMeter, buildProperty } from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";

const RECORDS = {
  properties: [buildProperty()],
  meters: [
    buildMeter({ id: "cellar", name: "Cellar", qrToken: "cellar-token" }),
    buildMeter({
      id: "garage",
      name: "Garage",
      qrToken: "garage-token",
      deletedAt: "2025-05-30T00:00:00.000Z",
    }),
  ],
};
const CELLAR_LINK = "meterblick://meter/cellar-token";
const CELLAR_ROUTES = [
  { name: "Tabs" },
  { name: "MeterDetail", params: { meterId: "cellar" } },
];

async function scanCodes(...texts) {
  const app = await renderApp({ records: RECORDS, route: ["QrScan"] });
  await act(async () => texts.forEach(app.services.camera.scanCode));
  return app;
}

test("opens the meter once when the camera reports its code repeatedly", async () => {
  const { navigation } = await scanCodes(CELLAR_LINK, CELLAR_LINK);

  expect(navigation.getRootState().routes).toMatchObject(CELLAR_ROUTES);
});

test("shows that an unknown token has no meter", async () => {
  await scanCodes("meterblick://meter/unknown");

  expect(screen.getByText("Meter not found")).toBeOnTheScreen();
});

test("opens a binned meter after it is restored", async () => {
  const { navigation } = await scanCodes("meterblick://meter/garage-token");

  await pressControl("Restore");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "MeterDetail",
    params: { meterId: "garage" },
  });
});

test.each(["https://example.com", "meterblick://pro"])(
  "does not open the foreign code %s",
  async (text) => {
    const { services } = await scanCodes(text);

    expect(screen.getByText("Not a Meterblick label")).toBeOnTheScreen();
    expect(services.links.getOpenedUrls()).toEqual([]);
  },
);

test("keeps scanning after a foreign code", async () => {
  const { navigation } = await scanCodes("https://example.com", CELLAR_LINK);

  expect(navigation.getRootState().routes).toMatchObject(CELLAR_ROUTES);
});

test("opens a meter link above Home on a cold start", async () => {
  const { navigation } = await renderApp({
    records: RECORDS,
    initialUrl: CELLAR_LINK,
  });

  expect(navigation.getRootState().routes).toMatchObject(CELLAR_ROUTES);
});

test("opens a meter link while the app runs", async () => {
  const { navigation, services } = await renderApp({ records: RECORDS });

  await act(async () => services.links.receiveUrl(CELLAR_LINK));

  expect(navigation.getRootState().routes).toMatchObject(CELLAR_ROUTES);
});

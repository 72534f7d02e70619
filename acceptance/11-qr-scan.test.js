import { act, screen } from "@testing-library/react-native";

import { buildMeter, buildProperty } from "../testing/builders";
import { decodeQrCodes } from "../testing/decodeQrCodes";
import { renderApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";

test("opens the meter whose printed label is scanned", async () => {
  const { navigation, services } = await renderApp({
    records: {
      properties: [buildProperty()],
      meters: [
        buildMeter({ id: "kitchen", name: "Kitchen" }),
        buildMeter({
          id: "cellar",
          name: "Cellar",
          qrToken: "3f2b8c1e-7a54-4d09-9c63-0b1e5f7a2d48",
        }),
      ],
    },
  });
  await pressControl("Cellar");
  await pressControl("QR label");
  await pressControl("Print");
  await pressControl("Back");
  await pressControl("Back");
  const [labelText] = decodeQrCodes(services.printer.getPrintedDocuments()[0]);

  await pressControl("Scan QR label");
  await act(async () => services.camera.scanCode(labelText));

  expect(navigation.getCurrentRoute().name).toBe("MeterDetail");
  expect(screen.getByRole("heading", { name: "Cellar" })).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { buildMeter, buildProperty, buildReading } from "../testing/builders";
import { renderApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";

test.each(["active", "none"])(
  "the radar of a meter with one reading asks for another, with entitlement %s",
  async (entitlement) => {
    await renderApp({
      entitlement,
      records: {
        properties: [buildProperty()],
        meters: [buildMeter({ name: "Cellar" })],
        readings: [buildReading()],
      },
    });

    await pressControl("Cellar");
    await pressControl("Billing radar");

    expect(
      screen.getByRole("heading", { name: "Billing radar" }),
    ).toBeOnTheScreen();
    expect(screen.getByText("Add another reading")).toBeOnTheScreen();
  },
);

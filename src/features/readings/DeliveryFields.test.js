import { screen } from "@testing-library/react-native";

import { buildTariff } from "../../../testing/builders";
import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { selectTariffs } from "../../redux/recordSelectors";

const TANK = {
  type: "heatingOil",
  unit: "l",
  decimals: 0,
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
};

function getTariffs(store) {
  return selectTariffs(store.getState(), "meter-1");
}

describe("a new delivery", () => {
  function renderTankForm() {
    return renderReadingScreen("AddReading", {
      meter: TANK,
      readings: { "2025-05-01": "2000" },
    });
  }

  test("is offered when the level rose", async () => {
    await renderTankForm();
    await submitReading("2200", "Tank level");

    await pressControl("Delivery");
    await submitReading("500", "Amount delivered");

    expect(await screen.findByText("300 L used")).toBeOnTheScreen();
  });

  test("stores its price as a tariff from its date", async () => {
    const { store } = await renderTankForm();
    await pressControl("Add a delivery");
    await fillField("Amount delivered", "500");
    await fillField("Total price", "540,50");

    await submitReading("1900", "Tank level");

    expect(getTariffs(store)).toMatchObject([
      {
        validFrom: "2025-06-01",
        unitPrice: "1.081",
        standingChargeYear: "0",
        currency: "EUR",
      },
    ]);
  });

  test("is refused with 0 litres", async () => {
    await renderTankForm();
    await pressControl("Add a delivery");
    await fillField("Amount delivered", "0");

    await submitReading("1900", "Tank level");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Enter an amount above 0.",
    );
  });
});

describe("a stored delivery", () => {
  async function openDelivery() {
    const app = await renderReadingScreen("MeterDetail", {
      meter: TANK,
      readings: {
        "2025-04-01": {
          value: "2200",
          transition: { kind: "delivery", deliveredAmount: "500" },
        },
      },
      tariffs: [
        buildTariff({
          id: "delivery",
          validFrom: "2025-04-01",
          unitPrice: "1.08",
        }),
      ],
    });
    await pressControl("Readings", "tab");
    await pressControl("500 L delivered");
    return app;
  }

  test("moves its tariff with its date", async () => {
    const { store } = await openDelivery();
    await pressControl("Edit reading");
    await pressControl("Date and time");
    await pickDate("2025-04-03 12:00");

    await pressControl("Save reading");

    expect(getTariffs(store)).toMatchObject([
      { id: "delivery", validFrom: "2025-04-03", unitPrice: "1.08" },
    ]);
  });

  test("loses its tariff when the price is cleared", async () => {
    const { store } = await openDelivery();
    await pressControl("Edit reading");

    await submitReading("", "Total price");

    expect(getTariffs(store)).toEqual([]);
  });

  test("loses its tariff when it is removed from the reading", async () => {
    const { store } = await openDelivery();
    await pressControl("Edit reading");
    await pressControl("Remove: Delivery");

    await pressControl("Save reading");

    expect(getTariffs(store)).toEqual([]);
  });

  test("loses its tariff when the latest reading is deleted", async () => {
    const { store } = await openDelivery();
    await pressControl("Delete reading");

    await pressControl("Delete reading");

    expect(getTariffs(store)).toEqual([]);
  });
});

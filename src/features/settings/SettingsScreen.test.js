import { screen } from "@testing-library/react-native";

import { buildTariff } from "../../../testing/builders";
import { buildRecords } from "../../../testing/buildRecords";
import { renderApp, restartApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import { selectTariffs } from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";

const route = ["Tabs", { screen: "Settings" }];

test.each([
  ["Theme", "Dark", { theme: "dark" }],
  ["Language", "Deutsch", { language: "de" }],
  ["Currency", "Swiss franc (CHF)", { currency: "CHF" }],
])("keeps %s %j across a restart", async (title, option, expected) => {
  const { services } = await renderApp({ route });
  await pressControl(title);
  await pressControl(option, "radio");

  const { store } = await restartApp(services);

  expect(selectSettings(store.getState())).toMatchObject(expected);
});

describe("after the currency changes from EUR to CHF", () => {
  async function changeCurrency(tariffs) {
    const app = await renderApp({ route, records: buildRecords({ tariffs }) });
    await pressControl("Currency");
    await pressControl("Swiss franc (CHF)", "radio");
    return app;
  }

  test("asks nothing without a tariff in EUR", async () => {
    await changeCurrency([buildTariff({ currency: "GBP" })]);

    expect(screen.queryByText(/saved tariffs/)).toBeNull();
  });

  test("relabels only the tariffs in EUR, without converting them", async () => {
    const { store } = await changeCurrency([
      buildTariff({ validFrom: "2024-01-01", currency: "GBP" }),
      buildTariff({ unitPrice: "0.3", currency: "EUR" }),
    ]);

    await pressControl("Switch them to CHF");

    expect(selectTariffs(store.getState(), "meter-1")).toMatchObject([
      { currency: "GBP" },
      { unitPrice: "0.3", currency: "CHF" },
    ]);
  });

  test("keeps the tariffs in EUR if the user declines", async () => {
    const { store } = await changeCurrency([buildTariff({ currency: "EUR" })]);

    await pressControl("Keep them in EUR");

    expect(selectTariffs(store.getState(), "meter-1")[0].currency).toBe("EUR");
  });
});

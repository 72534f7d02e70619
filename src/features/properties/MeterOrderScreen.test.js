import { screen } from "@testing-library/react-native";

import { buildFlats } from "../../../testing/buildFlats";
import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import { selectActiveMeters } from "../../redux/recordSelectors";

const route = ["MeterOrder", { propertyId: "property-1" }];

test.each([
  ["Move Flat 2 up", ["Flat 2", "Flat 1", "Flat 3"]],
  ["Move Flat 2 down", ["Flat 1", "Flat 3", "Flat 2"]],
])("%j gives the order %j", async (label, expected) => {
  const { store } = await renderApp({ route, records: buildFlats(3) });

  await pressControl(label);

  const meters = selectActiveMeters(store.getState());
  expect(meters.map(({ name }) => name)).toEqual(expected);
});

test("renders only the visible cards of 200 meters", async () => {
  await renderApp({ route, records: buildFlats(200) });

  expect(screen.getAllByLabelText(/^Move .* up$/).length).toBeLessThan(20);
});

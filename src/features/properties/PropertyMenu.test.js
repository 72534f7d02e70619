import { act, screen } from "@testing-library/react-native";

import { buildFlats } from "../../../testing/buildFlats";
import { renderApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";
import { recordsChanged } from "../../redux/recordActions";

test.each([
  ["PDF report", "PropertyReport"],
  ["QR labels", "QrLabel"],
  ["Reorder meters", "MeterOrder"],
])("%j opens %s from Home", async (label, routeName) => {
  const { navigation } = await renderApp({ records: buildFlats(2) });

  await pressControl("Options for House");
  await pressControl(label);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { propertyId: "property-1" },
  });
});

test("counts the meters that a search hides before deleting", async () => {
  await renderApp({ records: buildFlats(8) });
  await fillField("Search meters", "flat 8");

  await pressControl("Options for House");
  await pressControl("Delete property");

  expect(screen.getByText(/^Its 8 meters move/)).toBeOnTheScreen();
});

test("stores nothing if sync removes the property during the confirmation", async () => {
  const records = buildFlats(1);
  const { store } = await renderApp({ records });
  await pressControl("Options for House");
  await pressControl("Delete property");
  await act(async () =>
    store.dispatch(recordsChanged({ removals: records, origin: "remote" })),
  );

  await pressControl("Delete");

  expect(store.getState().properties).toEqual({});
});

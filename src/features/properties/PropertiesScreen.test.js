import { screen } from "@testing-library/react-native";

import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { saveForm } from "../../../testing/saveForm";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectBinnedMeters } from "../../redux/recordSelectors";

function openProperties() {
  return renderApp({ records: buildRecords(), route: ["Properties"] });
}

test("lists an added property", async () => {
  const { store } = await openProperties();

  await pressControl("Add property");
  await fillField("Property name", "Cabin");
  await saveForm(store);

  expect(await screen.findByText("Cabin")).toBeOnTheScreen();
});

test("renames a property", async () => {
  const { store } = await openProperties();

  await pressControl("Garden flat");
  await pressControl("Rename property");
  await fillField("Property name", "Old flat");
  const { properties } = await saveForm(store);

  expect(properties).toMatchObject([
    {
      id: "property-1",
      name: "Old flat",
      createdAt: "2025-01-01T00:00:00.000Z",
    },
  ]);
});

test("moves the meters of a deleted property to the bin", async () => {
  const { store } = await openProperties();

  await pressControl("Garden flat");
  await pressControl("Delete property");
  await pressControl("Delete");

  expect(await screen.findByText("No properties yet")).toBeOnTheScreen();
  expect(selectBinnedMeters(store.getState())).toHaveLength(1);
});

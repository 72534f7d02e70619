import { buildMeter, buildProperty } from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { commitRecords } from "./commitThunks";
import {
  selectDefaultPropertyId,
  selectMeterListItems,
} from "./propertySelectors";

async function createState(meters) {
  const store = await createLoadedStore();
  const properties = [
    buildProperty({ id: "flat-1", name: "Flat 1" }),
    buildProperty({ id: "flat-2", name: "Flat 2" }),
  ];
  await store.dispatch(commitRecords({ upserts: { properties, meters } }));
  return store.getState();
}

test("preselects the property of the newest meter", async () => {
  const state = await createState([
    buildMeter({
      id: "old",
      propertyId: "flat-1",
      createdAt: "2025-01-01T00:00:00.000Z",
    }),
    buildMeter({
      id: "new",
      propertyId: "flat-2",
      createdAt: "2025-02-01T00:00:00.000Z",
    }),
  ]);

  expect(selectDefaultPropertyId(state)).toBe("flat-2");
});

test("lists meters whose property is missing in a last section", async () => {
  const state = await createState([
    buildMeter({ id: "cellar", propertyId: "unknown" }),
    buildMeter({ id: "kitchen", propertyId: "flat-2" }),
  ]);

  expect(selectMeterListItems(state)).toMatchObject([
    { meter: { id: "kitchen" }, sectionTitle: "Flat 2" },
    { meter: { id: "cellar" }, sectionTitle: "No property" },
  ]);
});

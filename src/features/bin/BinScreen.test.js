import { act, screen } from "@testing-library/react-native";

import { pauseTask } from "../../../dev/pauseTask";
import { buildMeter, buildProperty } from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";

function openBin(meterIds = ["cellar"]) {
  return renderApp({
    records: {
      properties: [buildProperty()],
      meters: meterIds.map((id) =>
        buildMeter({ id, deletedAt: "2025-05-20T12:00:00.000Z" }),
      ),
    },
    now: "2025-06-01T12:00:00Z",
    route: ["Bin"],
  });
}

test("shows the days left", async () => {
  await openBin();

  expect(await screen.findByText("18 days left")).toBeOnTheScreen();
});

test("deletes a meter after confirmation", async () => {
  const { store } = await openBin();

  await pressControl("Delete now");
  await pressControl("Delete for good");

  expect(await screen.findByText("The bin is empty")).toBeOnTheScreen();
  expect(store.getState().meters).toEqual({});
});

test("keeps a meter when the confirmation is cancelled", async () => {
  const { store } = await openBin(["cellar"]);

  await pressControl("Delete now");
  await pressControl("Cancel");

  expect(store.getState().meters).toHaveProperty("cellar");
});

test("deletes all meters at once", async () => {
  const { store } = await openBin(["cellar", "kitchen"]);

  await pressControl("Empty bin");
  await pressControl("Delete for good");

  expect(store.getState().meters).toEqual({});
});

test("reports a deletion that cannot be stored", async () => {
  const { services } = await openBin();
  services.storage.failWrites();

  await pressControl("Delete now");
  await pressControl("Delete for good");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /Nothing was deleted/,
  );
});

describe("a slow deletion", () => {
  async function startSlowDeletion() {
    const { services, store } = await openBin(["cellar"]);
    await pressControl("Delete now");
    const resumeDeletion = pauseTask(services.clock, "getNow");
    await pressControl("Delete for good");
    return { store, resumeDeletion };
  }

  test("shows its progress", async () => {
    await startSlowDeletion();

    expect(
      screen.getByRole("progressbar", { name: "Deleting for good" }),
    ).toBeOnTheScreen();
  });

  test("keeps the meter when it is cancelled", async () => {
    const { store, resumeDeletion } = await startSlowDeletion();

    await pressControl("Cancel");
    await act(async () => resumeDeletion());

    expect(store.getState().meters).toHaveProperty("cellar");
  });
});

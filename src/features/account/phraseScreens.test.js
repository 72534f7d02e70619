import { screen } from "@testing-library/react-native";

import { TEST_PHRASE } from "../../../dev/testLogins";
import { buildMeter, buildProperty } from "../../../testing/builders";
import {
  renderSyncedAccount,
  renderWithExistingAccount,
} from "../../../testing/renderAccount";
import { renderApp } from "../../../testing/renderApp";
import {
  buildHousehold,
  OTHER_PHRASE,
  TEST_UID,
} from "../../../testing/syncDevices";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectActiveMeters } from "../../redux/recordSelectors";

const GARAGE_RECORDS = {
  properties: [buildProperty({ id: "property-2" })],
  meters: [buildMeter({ id: "garage", propertyId: "property-2" })],
};

async function findShownWords() {
  const texts = await screen.findAllByText(/^[a-z]{3,8}$/);
  return texts.map((text) => text.props.children);
}

async function confirmShownPhrase() {
  const words = await findShownWords();
  await pressControl("I've written them down");
  for (const [index, word] of words.entries()) {
    const label = `Word ${index + 1}`;
    if (screen.queryByLabelText(label)) await fillField(label, word);
  }
}

async function enterPhrase(text) {
  await pressControl("Continue with Google");
  await pressControl("Enter recovery phrase");
  await fillField("Your words", text);
  await pressControl("Unlock");
}

test("uploads the device's records once the new phrase is confirmed", async () => {
  const { services } = await renderApp({
    records: buildHousehold(),
    route: ["Account"],
  });
  await pressControl("Continue with Google");
  await pressControl("Create recovery phrase");

  await confirmShownPhrase();
  await pressControl("Turn on sync");

  expect(await screen.findByText("All up to date")).toBeOnTheScreen();
  expect(services.backend.server.getEnvelopes(TEST_UID)).toHaveLength(4);
});

test("registers no phrase that the user cannot repeat", async () => {
  const { services } = await renderApp({ route: ["Account"] });
  await pressControl("Continue with Google");
  await pressControl("Create recovery phrase");
  await pressControl("I've written them down");

  await pressControl("Turn on sync");

  expect(
    await screen.findAllByText("Enter the word that has this number."),
  ).toHaveLength(3);
  expect(services.backend.server.getAccountKeyId(TEST_UID)).toBeNull();
});

test("takes a second device from onboarding to the account's meter without creating another", async () => {
  const { store } = await renderWithExistingAccount({
    settings: { isOnboarded: false },
  });
  await pressControl("I already have an account");

  await enterPhrase(TEST_PHRASE.toUpperCase());

  expect(
    await screen.findByRole("button", { name: "Add reading: Electricity" }),
  ).toBeOnTheScreen();
  expect(selectActiveMeters(store.getState())).toHaveLength(1);
});

test.each([
  [
    "a misspelt word",
    TEST_PHRASE.replace("fiber", "fibre"),
    /^Word 4, “fibre”/,
  ],
  [
    "another account's phrase",
    OTHER_PHRASE,
    /isn't this account's recovery phrase/,
  ],
])("explains %s under the field", async (description, text, expectedText) => {
  await renderWithExistingAccount({ route: ["Account"] });

  await enterPhrase(text);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedText);
});

test("replaces the device's meters after a confirmation", async () => {
  const { store } = await renderWithExistingAccount({
    records: GARAGE_RECORDS,
    route: ["Account"],
  });
  await enterPhrase(TEST_PHRASE);

  await pressControl("Replace");
  await pressControl("Delete and replace");

  expect(await screen.findByText("All up to date")).toBeOnTheScreen();
  expect(selectActiveMeters(store.getState())).toMatchObject([
    { id: "meter-1" },
  ]);
});

test("shows the stored phrase only on request", async () => {
  await renderSyncedAccount();
  await pressControl("Recovery phrase");
  expect(screen.queryByText("ozone")).not.toBeOnTheScreen();

  await pressControl("Show words");

  expect((await findShownWords()).join(" ")).toBe(TEST_PHRASE);
});

test("starts again with the device's records when the phrase is lost", async () => {
  const { server } = await renderWithExistingAccount({
    records: GARAGE_RECORDS,
    route: ["Account"],
  });
  await enterPhrase(OTHER_PHRASE);
  await pressControl("I've lost my phrase");
  await pressControl("Create a new phrase");
  await confirmShownPhrase();

  await pressControl("Reset sync");
  await pressControl("Delete and start again");

  expect(await screen.findByText("All up to date")).toBeOnTheScreen();
  expect(server.getEnvelopes(TEST_UID)).toMatchObject([
    { id: "property-2" },
    { id: "garage" },
  ]);
});

import { callFunction, createTestUser } from "../../testing/emulators";

test("refuses a caller without an ID token", async () => {
  const { error } = await callFunction("verifyPurchase", {});

  expect(error.status).toBe("UNAUTHENTICATED");
});

test("returns status none for an account without purchases", async () => {
  const { idToken } = await createTestUser();

  const { result } = await callFunction("verifyPurchase", {}, idToken);

  expect(result).toMatchObject({ status: "none", isLegacyFree: false });
});

test.each([
  ["a claim of status", { status: "active" }],
  ["a claim of the free tier", { isLegacyFree: true }],
  ["another uid", { uid: "alice" }],
  [
    "a choice of environment",
    { proof: { store: "appStore", token: "a.b.c", environment: "Xcode" } },
  ],
  ["an unknown store", { proof: { store: "webShop", token: "token" } }],
  [
    "a token that is a relative path",
    { proof: { store: "playStore", token: ".." } },
  ],
  [
    "an oversized token",
    { proof: { store: "playStore", token: "a".repeat(16_385) } },
  ],
])("refuses %s", async (description, data) => {
  const { idToken } = await createTestUser();

  const { error } = await callFunction("verifyPurchase", data, idToken);

  expect(error.status).toBe("INVALID_ARGUMENT");
});

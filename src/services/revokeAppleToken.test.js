import { revokeAppleToken } from "./revokeAppleToken";

const REQUEST = {
  apiKey: "key-1",
  firebaseIdToken: "token-1",
  authorizationCode: "code-1",
  bundleId: "com.example.app",
};

beforeEach(() => {
  globalThis.fetch = jest.fn();
});

test("sends the authorization code with tokenType CODE", async () => {
  fetch.mockResolvedValue({ ok: true });

  await revokeAppleToken(REQUEST);

  const [url, { body }] = fetch.mock.lastCall;
  expect(url).toBe(
    "https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=key-1",
  );
  expect(JSON.parse(body)).toEqual({
    providerId: "apple.com",
    tokenType: "CODE",
    token: "code-1",
    idToken: "token-1",
  });
});

test("rejects with the HTTP status of a refusal", async () => {
  fetch.mockResolvedValue({ ok: false, status: 400 });

  await expect(revokeAppleToken(REQUEST)).rejects.toThrow("HTTP 400");
});

test("reports a failed connection as unreachable", async () => {
  fetch.mockRejectedValue(new TypeError("Network request failed"));

  await expect(revokeAppleToken(REQUEST)).rejects.toMatchObject({
    code: "unreachable",
  });
});

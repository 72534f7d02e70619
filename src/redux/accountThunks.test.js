import { TEST_LOGINS } from "../../dev/testLogins";
import {
  buildMarchReading,
  createDevice,
  createSyncedDevices,
  OTHER_PHRASE,
  syncInTurn,
  TEST_UID,
} from "../../testing/syncDevices";
import {
  deleteAccount,
  resetSync,
  signInWithProvider,
  signOutOfAccount,
} from "./accountThunks";
import { selectIsPro } from "./entitlementSelectors";
import { accountEntitlementReceived } from "./entitlementSlice";
import { unlockWithPhrase } from "./phraseThunks";
import {
  selectIsSignedIn,
  selectSetupStep,
  selectSyncPhase,
} from "./syncSelectors";
import { signInEnded } from "./syncStatusSlice";

function getRequestNames(device) {
  return device.services.backend.getRequests().map(({ name }) => name);
}

describe("signing in", () => {
  test("makes no request when the user dismisses the provider's dialog", async () => {
    const phone = await createDevice();
    phone.services.signIn.setBehavior("cancel");

    await phone.dispatch(signInWithProvider("apple"));

    expect(getRequestNames(phone)).toEqual([]);
  });

  test("closes a session that arrives after a cancellation", async () => {
    const phone = await createDevice();
    phone.services.backend.interceptNextRequest("signIn", (handleRequest) => {
      phone.dispatch(signInEnded());
      return handleRequest();
    });

    await phone.dispatch(signInWithProvider("apple"));

    expect(phone.readState(selectIsSignedIn)).toBe(false);
    await expect(phone.services.backend.getUid()).rejects.toMatchObject({
      code: "signInRequired",
    });
  });

  test("needs no phrase after a session has expired", async () => {
    const { phone } = await createSyncedDevices();
    await phone.services.backend.signOut();

    await phone.dispatch(signInWithProvider("google"));
    await phone.runSync();

    expect(phone.readState(selectSyncPhase)).toBe("synced");
  });
});

describe("renewing the session with another account", () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await createSyncedDevices());
    phone.services.signIn.setLogin(TEST_LOGINS[1]);
  });

  test("deletes the previous account's phrase", async () => {
    await phone.dispatch(signInWithProvider("google"));

    expect(await phone.services.keyStore.getPhrase(TEST_UID)).toBeNull();
  });

  test("drops the previous account's Pro", async () => {
    phone.dispatch(accountEntitlementReceived({ status: "active" }));

    await phone.dispatch(signInWithProvider("google"));

    expect(phone.readState(selectIsPro)).toBe(false);
  });

  test("closes the other account's session if the sign-in fails", async () => {
    phone.services.backend.failNextRequest("getAccountKeyId", "unreachable");

    await expect(
      phone.dispatch(signInWithProvider("google")),
    ).rejects.toThrow();

    await expect(phone.services.backend.getUid()).rejects.toMatchObject({
      code: "signInRequired",
    });
  });
});

describe("signing out", () => {
  test("deletes the phrase and keeps the records", async () => {
    const { phone } = await createSyncedDevices();

    await phone.dispatch(signOutOfAccount());

    expect(await phone.services.keyStore.getPhrase(TEST_UID)).toBeNull();
    expect(phone.getIds("readings")).toEqual(["january", "february"]);
  });

  test("discards a pull that is in flight", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await tablet.saveRecords({ readings: [buildMarchReading()] });
    phone.services.backend.interceptNextRequest(
      "syncPull",
      async (handleRequest) => {
        const response = handleRequest();
        await phone.dispatch(signOutOfAccount());
        return response;
      },
    );

    await syncInTurn(tablet, phone);

    expect(phone.getIds("readings")).toEqual(["january", "february"]);
  });
});

describe("resetting sync", () => {
  test("makes the other device ask for the phrase", async () => {
    const { phone, tablet } = await createSyncedDevices();

    await phone.dispatch(resetSync(OTHER_PHRASE));
    await tablet.runSync();

    expect(tablet.readState(selectSetupStep)).toBe("enterPhrase");
  });

  test("keeps the unsent records of both devices", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.editRecord("readings", "january", { value: "110" });
    await tablet.saveRecords({ readings: [buildMarchReading()] });
    await phone.dispatch(resetSync(OTHER_PHRASE));
    await tablet.dispatch(unlockWithPhrase(OTHER_PHRASE));

    await syncInTurn(phone, tablet, phone);

    expect(phone.getRecords().readings.map(({ value }) => value)).toEqual([
      "110",
      "200",
      "300",
    ]);
    expect(tablet.getRecords()).toEqual(phone.getRecords());
  });

  test("deletes nothing when another account confirms it", async () => {
    const { phone, server } = await createSyncedDevices();
    phone.services.signIn.setLogin(TEST_LOGINS[1]);

    await expect(phone.dispatch(resetSync(OTHER_PHRASE))).rejects.toMatchObject(
      { code: "accountMismatch" },
    );

    expect(server.getEnvelopes(TEST_UID)).toHaveLength(4);
  });
});

describe("deleting the account", () => {
  async function createAppleDevices() {
    const setup = await createSyncedDevices();
    const { signIn } = setup.phone.services;
    const credential = await signIn.getCredential("apple");
    signIn.getCredential = async () => ({
      ...credential,
      authorizationCode: "code-1",
    });
    return setup;
  }

  test("revokes the Apple token first", async () => {
    const { phone } = await createAppleDevices();

    await phone.dispatch(deleteAccount());

    expect(getRequestNames(phone).slice(-3)).toEqual([
      "reauthenticate",
      "revokeAppleToken",
      "deleteAccount",
    ]);
  });

  test("continues when Apple refuses the revocation", async () => {
    const { phone, server } = await createAppleDevices();
    phone.services.backend.failNextRequest("revokeAppleToken", "refused");

    await phone.dispatch(deleteAccount());

    expect(server.getEnvelopes(TEST_UID)).toEqual([]);
  });

  test("deletes nothing when the user dismisses the sign-in", async () => {
    const { phone, server } = await createSyncedDevices();
    phone.services.signIn.setBehavior("cancel");

    await phone.dispatch(deleteAccount());

    expect(server.getEnvelopes(TEST_UID)).toHaveLength(4);
  });
});

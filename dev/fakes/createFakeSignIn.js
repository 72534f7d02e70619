import { SyncError } from "../../src/domain/sync/SyncError";
import { TEST_LOGINS } from "../testLogins";

/** Returns a test login without a dialog. Both the fake backend and the Auth emulator accept it. */
export function createFakeSignIn() {
  let login = TEST_LOGINS[0];
  let behavior = "succeed";
  let resolveSlowRequest;

  return {
    providers: ["apple", "google"],
    async getCredential(provider) {
      if (behavior === "cancel") return null;
      if (behavior === "fail") throw new SyncError("providerFailed");
      if (behavior === "slow") {
        await new Promise((resolve) => {
          resolveSlowRequest = resolve;
        });
      }
      return {
        provider,
        idToken: JSON.stringify({ ...login, email_verified: true }),
      };
    },

    getLogin: () => login,
    setLogin(nextLogin) {
      login = nextLogin;
    },
    getBehavior: () => behavior,
    /** "succeed", "cancel", "fail", or "slow", which waits for `finishSlowRequest`. */
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    finishSlowRequest: () => resolveSlowRequest(),
  };
}

import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFunctions } from "firebase/functions";

/** Must equal the region in functions/index.js. */
export const FUNCTIONS_REGION = "europe-west3";

export function initializeFirebase({ config, persistence, appName }) {
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** The Auth emulator accepts such an object, as JSON, in place of an Apple or Google ID token. */
export const TEST_LOGINS = [
  { sub: "test-login-anna", email: "anna@example.com" },
  { sub: "test-login-ben", email: "ben@example.com" },
];

/** A published BIP-39 test vector. */
export const TEST_PHRASE =
  "ozone drill grab fiber curtain grace pudding thank cruise elder eight picnic";

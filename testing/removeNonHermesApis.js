// Node has these APIs and Hermes does not. Without this file, a test would
// pass where the phone throws.
const HERMES_INTL_MEMBERS = [
  "Collator",
  "DateTimeFormat",
  "NumberFormat",
  "getCanonicalLocales",
];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;

const typedArrayPrototype = Object.getPrototypeOf(Int8Array.prototype);
delete typedArrayPrototype.toReversed;
delete typedArrayPrototype.toSorted;
delete typedArrayPrototype.with;
delete Array.prototype.toSorted;
delete globalThis.crypto;

// React Native's polyfill, whose signals have neither `reason` nor `throwIfAborted`.
globalThis.AbortController = require("abort-controller").AbortController;

// Node has these APIs and Hermes does not. Without this file, a test would
// pass where the phone throws.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete globalThis.crypto;

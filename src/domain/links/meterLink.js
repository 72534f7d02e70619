const METER_LINK_PATTERN = /^meterblick:\/\/meter\/([\w-]+)\/?$/i;

export function buildMeterLink(qrToken) {
  return `meterblick://meter/${qrToken}`;
}

/** Returns the `qrToken` of a meter link, or null for any other text. */
export function parseMeterLink(text) {
  return METER_LINK_PATTERN.exec(text.trim())?.[1] ?? null;
}

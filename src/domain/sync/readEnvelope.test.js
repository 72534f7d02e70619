import { randomBytes } from "node:crypto";

import { TEST_PHRASE } from "../../../dev/testLogins";
import { buildReading } from "../../../testing/builders";
import { encryptVersion } from "./encryption";
import { deriveKeys } from "./keys";
import { readEnvelope } from "./readEnvelope";
import { toVersions } from "./versions";

const KEYS = deriveKeys(TEST_PHRASE, "user-1");
const [VERSION] = toVersions({ readings: [buildReading()] });

test("returns the version of a valid record", () => {
  const envelope = encryptVersion(VERSION, KEYS, randomBytes);

  expect(readEnvelope(envelope, KEYS)).toEqual(VERSION);
});

test.each([
  ["an unknown type", { type: "photos" }],
  ["a value that is not a decimal", { data: buildReading({ value: "many" }) }],
  ["another id than its envelope", { id: "reading-2" }],
  [
    "another updatedAt than its envelope",
    { updatedAt: "2030-01-01T00:00:00.000Z" },
  ],
])("returns null for an authentic record with %s", (description, changes) => {
  const envelope = encryptVersion(
    { ...VERSION, ...changes },
    KEYS,
    randomBytes,
  );

  expect(readEnvelope(envelope, KEYS)).toBeNull();
});

import { buildMeter } from "../../../testing/builders";
import { getDaysUntilPurge, isDueForPurge } from "./bin";

const BINNED_METER = buildMeter({ deletedAt: "2025-03-01T12:00:00.000Z" });

test.each([
  ["2025-03-01T08:00:00Z", 30],
  ["2025-03-02T12:00:00Z", 29],
  ["2025-03-31T11:59:59Z", 1],
  ["2025-06-01T00:00:00Z", 0],
])(
  "at %s a meter binned on 1 March at noon has %i days left",
  (now, expected) => {
    expect(getDaysUntilPurge(BINNED_METER, new Date(now))).toBe(expected);
  },
);

test("keeps a meter until its 30 days are over", () => {
  expect(isDueForPurge(BINNED_METER, new Date("2025-03-31T11:59:59Z"))).toBe(
    false,
  );
});

test("purges a meter 30 days after deletedAt", () => {
  expect(isDueForPurge(BINNED_METER, new Date("2025-03-31T12:00:00Z"))).toBe(
    true,
  );
});

test("never purges an active meter", () => {
  expect(isDueForPurge(buildMeter(), new Date("2035-01-01T00:00:00Z"))).toBe(
    false,
  );
});

import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { runTask } from "../tasks";
import {
  dequeueChanges,
  enqueueChanges,
  getPendingVersions,
} from "./pendingChanges";
import { indexById } from "./versions";

const METER = buildMeter({ updatedAt: "2025-01-01T00:00:00.000Z" });
const EDITED_METER = buildMeter({ updatedAt: "2025-01-02T00:00:00.000Z" });

function getQueueAfter(pending, changes) {
  return runTask(enqueueChanges(pending, changes));
}

test("keeps one entry for a record that is edited twice", () => {
  const pending = getQueueAfter([], { upserts: { meters: [METER] } });

  expect(
    getQueueAfter(pending, { upserts: { meters: [EDITED_METER] } }),
  ).toMatchObject([{ id: "meter-1", updatedAt: "2025-01-02T00:00:00.000Z" }]);
});

test("keeps a record queued that was edited after it was sent", () => {
  const pending = getQueueAfter([], { upserts: { meters: [EDITED_METER] } });

  expect(dequeueChanges(pending, indexById([METER]))).toHaveLength(1);
});

test("pushes parents first and a property's tombstone last", () => {
  const upserts = {
    readings: [buildReading({ id: "reading" })],
    meters: [buildMeter({ id: "meter" })],
    properties: [buildProperty({ id: "new-property" })],
  };
  const pending = getQueueAfter([], {
    upserts,
    removals: { properties: [buildProperty({ id: "old-property" })] },
  });

  const ids = runTask(getPendingVersions(pending, upserts)).map(({ id }) => id);

  expect(ids).toEqual(["new-property", "meter", "reading", "old-property"]);
});

// A restore point is a backup of the data that a restore replaced.

export const MAX_RESTORE_POINTS = 3;

const FILE_NAME = /^restore-point-(\d+)-(\d+)\.json$/;

/** Returns `{ file, sequenceNumber, createdAtMs }` for each restore point among `files`, newest first. */
export function findRestorePoints(files) {
  return files
    .flatMap((file) => {
      const match = FILE_NAME.exec(file.name);
      return match
        ? {
            file,
            sequenceNumber: Number(match[1]),
            createdAtMs: Number(match[2]),
          }
        : [];
    })
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

/** The sequence number orders restore points even if the clock was set back. */
export function buildRestorePointName(files, now) {
  const [newest] = findRestorePoints(files);
  return `restore-point-${(newest?.sequenceNumber ?? 0) + 1}-${now.getTime()}.json`;
}

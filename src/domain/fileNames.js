const RESERVED_CHARACTERS = /[\s/\\:*?"<>|%#.[\]{}^`]+/g;

// File systems allow 255 bytes, and a character takes up to four.
const MAX_PART_LENGTH = 40;

/** Joins `parts`, which may hold user text, into a name that is valid in a file system and in a URI. */
export function buildFileName(parts, extension) {
  const baseName = parts
    .map((part) => [...part].slice(0, MAX_PART_LENGTH).join(""))
    .join(" ")
    .replace(RESERVED_CHARACTERS, " ")
    .trim()
    .replaceAll(" ", "-");
  return `${baseName}.${extension}`;
}

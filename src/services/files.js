import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Returns a cache file named `name`. The receiving app may read a shared file
 * after the share sheet closes, so it is deleted only by the next export.
 */
function prepareExportFile(name) {
  const exportDirectory = new Directory(Paths.cache, "exports");
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();
  return new File(exportDirectory, name);
}

/** `writeContent` is a result of `createTextWriter`. If it rejects, no partial file remains. */
async function writeFile(file, writeContent) {
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}

function toReadableFile(file, name = file.name) {
  return { name, size: file.size, readBytes: () => file.bytes() };
}

function openPrivateDirectory() {
  const directory = new Directory(Paths.document, "private");
  directory.create({ idempotent: true });
  return directory;
}

export function createFiles() {
  return {
    /**
     * Resolves to `{ name, size, readBytes }`, or to null when the user cancels.
     * Every MIME type is selectable, because Android providers report CSV and
     * JSON files under many different types.
     */
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync();
      if (canceled) return null;

      const [{ name, uri }] = assets;
      return toReadableFile(new File(uri), name);
    },

    /** Resolves when the share sheet closes. Neither platform reports whether the user chose a target. */
    async shareTextFile({ name, mimeType, writeContent }) {
      const file = prepareExportFile(name);
      await writeFile(file, writeContent);
      await shareAsync(file.uri, { mimeType });
    },

    /** Renames the temporary file at `uri` to `name` and shares it. */
    async shareFile({ name, mimeType, uri }) {
      const file = prepareExportFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType });
    },

    /** Writes to the cache first, so that an interrupted write leaves no partial file. */
    async writePrivateFile({ name, writeContent }) {
      const file = new File(Paths.cache, "private-file.tmp");
      await writeFile(file, writeContent);
      await file.move(new File(openPrivateDirectory(), name));
    },

    /** Returns files of the same shape as `pickFile`. */
    listPrivateFiles() {
      return openPrivateDirectory()
        .list()
        .map((file) => toReadableFile(file));
    },

    deletePrivateFile(name) {
      new File(openPrivateDirectory(), name).delete();
    },
  };
}

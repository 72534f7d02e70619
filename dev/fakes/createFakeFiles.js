import { concatBytes } from "@noble/hashes/utils.js";

export async function collectBytes(writeContent) {
  const chunks = [];
  await writeContent((bytes) => chunks.push(bytes));
  return concatBytes(...chunks);
}

/** `content` is a string or a Uint8Array; `size` overrides its byte length. */
export function createReadableFile({ name, content = "", size }) {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, size: size ?? bytes.length, readBytes: async () => bytes };
}

export function createFakePrivateFiles() {
  const filesByName = new Map();
  return {
    async writePrivateFile({ name, writeContent }) {
      filesByName.set(
        name,
        createReadableFile({ name, content: await collectBytes(writeContent) }),
      );
    },
    listPrivateFiles: () => [...filesByName.values()],
    deletePrivateFile(name) {
      filesByName.delete(name);
    },
  };
}

export function createFakeFiles() {
  const privateFiles = createFakePrivateFiles();
  const sharedFiles = [];
  let pickedFile = null;
  let isFailing = false;

  function simulateAccess(operation) {
    return async (argument) => {
      if (isFailing) throw new Error("Simulated file system failure");
      return operation(argument);
    };
  }

  function recordSharedFile(file) {
    sharedFiles.push(file);
  }

  async function recordSharedTextFile({ writeContent, ...file }) {
    const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
    recordSharedFile({
      ...file,
      text: decoder.decode(await collectBytes(writeContent)),
    });
  }

  return {
    ...privateFiles,
    pickFile: simulateAccess(() => pickedFile),
    shareTextFile: simulateAccess(recordSharedTextFile),
    shareFile: simulateAccess(recordSharedFile),
    writePrivateFile: simulateAccess(privateFiles.writePrivateFile),

    setPickedFile(options) {
      pickedFile = createReadableFile(options);
    },
    setFailing(value) {
      isFailing = value;
    },
    getSharedFiles: () => sharedFiles,
  };
}

export function createFakeFiles() {
  const sharedFiles = [];
  let nextPickedFile = null;
  let isFailing = false;

  async function recordSharedFile(file) {
    if (isFailing) throw new Error("Simulated file write failure");
    sharedFiles.push(file);
  }

  return {
    pickFile: async () => nextPickedFile,
    shareTextFile: recordSharedFile,
    shareFile: recordSharedFile,

    /** Sets the result of `pickFile`. `content` is a string or a Uint8Array; `size` overrides its byte length. */
    setPickedFile({ name, content = "", size }) {
      const bytes =
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content;
      nextPickedFile = {
        name,
        size: size ?? bytes.length,
        async readBytes() {
          if (isFailing) throw new Error("Simulated file read failure");
          return bytes;
        },
      };
    },
    setFailing(value) {
      isFailing = value;
    },
    getSharedFiles: () => sharedFiles,
  };
}

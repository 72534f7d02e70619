import { collectBytes, createFakePrivateFiles } from "../fakes/createFakeFiles";

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

async function downloadFile({ name, uri }) {
  const link = document.createElement("a");
  link.download = name;
  link.href = uri;
  link.click();
}

async function downloadTextFile({ name, mimeType, writeContent }) {
  const bytes = await collectBytes(writeContent);
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await downloadFile({ name, uri });
  URL.revokeObjectURL(uri);
}

/** The `files` service of the browser preview: a file input and downloads. Private files last until a reload. */
export function createBrowserFiles() {
  return {
    ...createFakePrivateFiles(),
    pickFile,
    shareTextFile: downloadTextFile,
    shareFile: downloadFile,
  };
}

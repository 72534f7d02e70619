export function createFakePrinter() {
  const printedDocuments = [];
  const sharedDocuments = [];
  let isFailing = false;

  async function recordDocument(documents, document) {
    if (isFailing) throw new Error("Simulated print failure.");
    documents.push(document);
  }

  return {
    printDocument: (document) => recordDocument(printedDocuments, document),
    sharePdf: (document) => recordDocument(sharedDocuments, document),

    getPrintedDocuments: () => printedDocuments,
    getSharedDocuments: () => sharedDocuments,
    setFailing(value) {
      isFailing = value;
    },
  };
}

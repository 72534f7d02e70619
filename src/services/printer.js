import { printAsync, printToFileAsync } from "expo-print";

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

function buildPrintOptions({ html, paper: { width, height, margin } }) {
  return {
    html,
    width,
    height,
    // iOS takes the margins from this option, Android from the @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's WebView would otherwise apply the system font scale.
    textZoom: 100,
  };
}

/** A document is `{ html, fileName, paper: { width, height, margin } }`, in points. */
export function createPrinter({ files }) {
  return {
    async printDocument(document) {
      try {
        await printAsync(buildPrintOptions(document));
      } catch (error) {
        if (error.code !== PRINT_CANCELLED_CODE) throw error;
      }
    },

    async sharePdf(document) {
      const { uri } = await printToFileAsync(buildPrintOptions(document));
      await files.shareFile({
        uri,
        name: document.fileName,
        mimeType: "application/pdf",
      });
    },
  };
}

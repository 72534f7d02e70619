function openPrintDialog({ html }) {
  return new Promise((resolve) => {
    const frame = document.createElement("iframe");
    frame.style.display = "none";
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow.onafterprint = () => frame.remove();
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** A browser creates a PDF only through its print dialog, so both actions open it. */
export function createBrowserPrinter() {
  return { printDocument: openPrintDialog, sharePdf: openPrintDialog };
}

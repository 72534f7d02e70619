import { ConfirmProvider } from "./ConfirmContext";
import { SheetProvider } from "./SheetContext";
import { ToastProvider } from "./ToastContext";

/** Provides sheets, confirmations and toasts. `ref` is that of SheetProvider. */
export default function OverlayProvider({ ref, children }) {
  return (
    <SheetProvider ref={ref}>
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </SheetProvider>
  );
}

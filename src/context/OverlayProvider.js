import { ConfirmProvider } from "./ConfirmContext";
import { SheetProvider } from "./SheetContext";
import { ToastProvider } from "./ToastContext";

/** Provides sheets, confirmations and toasts. */
export default function OverlayProvider({ children }) {
  return (
    <SheetProvider>
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </SheetProvider>
  );
}

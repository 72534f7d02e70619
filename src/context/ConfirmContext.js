import { createContext, useCallback, useContext, useState } from "react";

import ConfirmSheet from "../../components/ConfirmSheet";

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to the user's answer.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmSheet {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useAndroidBack } from "../hooks/useAndroidBack";

const SheetContext = createContext(null);

/** Marks the calling sheet as open while it is mounted. Android's back action and an app link call `onClose`. */
export function useRegisterSheet(onClose) {
  const setOpenSheets = useContext(SheetContext);
  const handleClose = useEffectEvent(() => onClose());
  useAndroidBack(onClose);

  useEffect(() => {
    const sheet = { close: () => handleClose() };
    setOpenSheets((sheets) => [sheet, ...sheets]);
    return () =>
      setOpenSheets((sheets) => sheets.filter((other) => other !== sheet));
  }, [setOpenSheets]);
}

/**
 * Hosts the sheets' portal, and hides `children` from screen readers while a
 * sheet covers them. `ref.closeSheets()` closes every sheet, topmost first.
 */
export function SheetProvider({ ref, children }) {
  const [openSheets, setOpenSheets] = useState([]);

  useImperativeHandle(ref, () => ({
    closeSheets: () => openSheets.forEach((sheet) => sheet.close()),
  }));

  return (
    <SheetContext value={setOpenSheets}>
      <Portal.Host>
        <View
          aria-hidden={openSheets.length > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const SheetContext = createContext(null);

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterSheet() {
  const setOpenCount = useContext(SheetContext);

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}

/** Hosts the sheets' portal, and hides `children` from screen readers while a sheet covers them. */
export function SheetProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <SheetContext value={setOpenCount}>
      <Portal.Host>
        <View
          aria-hidden={openCount > 0}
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

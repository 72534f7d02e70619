import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkThemes, lightThemes } from "./themes";

/** `preference` is "system", "light" or "dark". */
export default function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === "system" ? systemScheme : preference) === "dark";

  return (
    <PaperProvider theme={isDark ? darkThemes.paper : lightThemes.paper}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}

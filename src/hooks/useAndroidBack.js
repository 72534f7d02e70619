import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's back action calls `onBack` instead of navigating, unless another screen covers the caller's. */
export function useAndroidBack(onBack) {
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;

    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
}

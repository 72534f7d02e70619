import { createNativeStackNavigator } from "@react-navigation/native-stack";

export const Stack = createNativeStackNavigator();

// Sheets and toasts render in a portal, which a native iOS modal would cover.
// Both options therefore keep the screen inside the stack's own view.
export const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false,
};
export const SHEET_OPTIONS = {
  presentation: "containedTransparentModal",
  animation: "none",
};

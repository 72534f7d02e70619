import { useEffect, useState } from "react";
import { Keyboard, Platform, View } from "react-native";

const IS_ANDROID = Platform.OS === "android";
const SHOW_EVENT = IS_ANDROID ? "keyboardDidShow" : "keyboardWillShow";
const HIDE_EVENT = IS_ANDROID ? "keyboardDidHide" : "keyboardWillHide";

/** Returns the y coordinate of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop() {
  // Unlike iOS, Android sends no event when the focus moves while the keyboard stays open.
  const [keyboardTop, setKeyboardTop] = useState(
    IS_ANDROID ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardTop;
}

/**
 * A view that starts at the top of the window and keeps its children above the
 * keyboard, except for their last `bottomInset` points. React Native's
 * KeyboardAvoidingView ignores a keyboard that was open before it mounted.
 */
export default function KeyboardAvoider({ bottomInset, style, ...viewProps }) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop
    ? Math.max(height - bottomInset - keyboardTop, 0)
    : 0;

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
      {...viewProps}
    />
  );
}

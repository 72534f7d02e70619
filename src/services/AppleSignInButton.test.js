import { fireEvent, render, screen } from "@testing-library/react-native";

import AppleSignInButton from "./AppleSignInButton";

jest.mock(
  "expo-apple-authentication/build/ExpoAppleAuthenticationButton",
  () => "NativeButton",
);

test("calls onPress when the native button is pressed", () => {
  const handlePress = jest.fn();
  render(<AppleSignInButton onPress={handlePress} />);

  fireEvent(screen.root, "buttonPress");

  expect(handlePress).toHaveBeenCalledTimes(1);
});

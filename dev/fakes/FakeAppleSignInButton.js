import ProviderButton from "../../src/features/account/ProviderButton";

export default function FakeAppleSignInButton({ onPress }) {
  return <ProviderButton provider="apple" onPress={onPress} />;
}

import { useServices } from "../../context/ServicesContext";
import ProviderButton from "./ProviderButton";

export default function SignInButton({ provider, onPress }) {
  const { AppleSignInButton } = useServices();

  if (provider === "apple") return <AppleSignInButton onPress={onPress} />;
  return <ProviderButton provider={provider} onPress={onPress} />;
}

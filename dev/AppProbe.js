import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "react-redux";

/** A child of `App` that passes its store and root navigation object to `onReady`. */
export default function AppProbe({ onReady }) {
  const store = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    onReady({ store, navigation });
  }, [navigation, onReady, store]);

  return null;
}

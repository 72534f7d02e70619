import { Share } from "react-native";

export function createTextSharer() {
  return { shareText: (text) => Share.share({ message: text }) };
}

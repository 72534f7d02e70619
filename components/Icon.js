import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "../src/hooks/useColors";

/** A decorative icon, hidden from screen readers. `color` is the name of a colour token. */
export default function Icon({ name, size = 22, color = "secondaryText" }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

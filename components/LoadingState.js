import { ActivityIndicator } from "react-native";

import { useColors } from "../src/hooks/useColors";
import EmptyState from "./EmptyState";

export default function LoadingState(emptyStateProps) {
  const colors = useColors();
  return (
    <EmptyState
      illustration={<ActivityIndicator size="large" color={colors.primary} />}
      {...emptyStateProps}
    />
  );
}

import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Grows from its bottom edge when mounted. Reanimated skips the motion if the user has reduced it. */
export default function GrowingView({ children }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: progress.get() }],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: 450, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.view, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { transformOrigin: "bottom", pointerEvents: "none" },
});

import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import ListRow from "./ListRow";

/** The whole row is the switch, for touch and for screen readers. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});

import { useState } from "react";
import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import Sheet from "../../components/Sheet";
import Touchable from "../../components/Touchable";
import { useColors } from "../../src/hooks/useColors";
import SampleRows from "./SampleRows";
import ScanRow from "./ScanRow";
import ServiceControls from "./ServiceControls";

/** A handle on the right edge of every screen. */
export default function DevelopmentMenu() {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Development menu"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.neutral }]}
      >
        <Icon name="wrench" size={12} color="surface" />
      </Touchable>
      {isOpen && (
        <Sheet title="Development" onClose={() => setIsOpen(false)}>
          <SampleRows onLoaded={() => setIsOpen(false)} />
          <ScanRow onScanned={() => setIsOpen(false)} />
          <ServiceControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    width: 16,
    height: 48,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});

import { useFormikContext } from "formik";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useScrollIntoView } from "../../src/context/ScrollContext";
import { useAnnouncement } from "../../src/hooks/useAnnouncement";
import AppText from "../AppText";

/** The label, hint and error around a control. A rejected submit scrolls to the first error. */
export default function FormField({ label, hint, error, style, children }) {
  const { isSubmitting, submitCount } = useFormikContext();
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef(null);
  const handledSubmitCountRef = useRef(0);
  useAnnouncement(error);

  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) return;
    handledSubmitCountRef.current = submitCount;
    if (error) scrollIntoView?.(viewRef.current);
  }, [error, isSubmitting, scrollIntoView, submitCount]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="labelStrong">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite">
          <AppText variant="captionStrong" color="error">
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

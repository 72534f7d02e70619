import { View } from "react-native";

import AppText from "../../../components/AppText";
import Figure from "../../../components/Figure";

/** The one large figure of a screen, read out as a single sentence. */
export default function Headline({ label, detail, ...figureProps }) {
  return (
    <View accessible>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <Figure variant="display" {...figureProps} />
      {Boolean(detail) && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
  );
}

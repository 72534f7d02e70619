import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import {
  FlexWidget,
  IconWidget,
  TextWidget,
} from "react-native-android-widget";

import { getMeterIconName } from "../../theme/meterIcons";
import { radii, spacing } from "../../theme/metrics";

const MIN_HEIGHT_WITH_HEADER = 150;

function getIconGlyph({ meterType, isFeedIn }) {
  const iconName = meterType
    ? getMeterIconName({ type: meterType, isFeedIn })
    : "counter";
  return String.fromCodePoint(MaterialCommunityIcons.glyphMap[iconName]);
}

function Header({ content, palette }) {
  const { badge } = content;

  return (
    <FlexWidget style={styles.header}>
      <FlexWidget
        style={{
          ...styles.iconCircle,
          backgroundColor: palette.iconBackground,
        }}
      >
        <IconWidget
          font="MaterialCommunityIcons"
          icon={getIconGlyph(content)}
          size={22}
          style={{ color: palette.icon }}
        />
      </FlexWidget>
      <FlexWidget style={styles.spacer} />
      {Boolean(badge) && (
        <TextWidget
          text={badge}
          style={{
            ...styles.badge,
            color: palette.badge,
            backgroundColor: palette.badgeBackground,
          }}
        />
      )}
    </FlexWidget>
  );
}

/** Rendered outside React, so it can use no hooks. `height` is in dp. */
export default function AndroidWidget({ content, palette, height }) {
  const { title, caption, headline, summary, url } = content;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={summary}
      style={{ ...styles.widget, backgroundColor: palette.background }}
    >
      {height >= MIN_HEIGHT_WITH_HEADER && (
        <Header content={content} palette={palette} />
      )}
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ ...styles.title, color: palette.title }}
      />
      <TextWidget
        text={caption}
        maxLines={2}
        style={{ ...styles.caption, color: palette.caption }}
      />
      {Boolean(headline) && (
        <TextWidget
          text={headline}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ ...styles.headline, color: palette.headline }}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: "match_parent",
    height: "match_parent",
    padding: 14,
    borderRadius: radii.xl,
  },
  header: { flex: 1, width: "match_parent", flexDirection: "row" },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    fontSize: 12,
    fontWeight: "700",
  },
  spacer: { flex: 1 },
  title: { fontSize: 16, fontWeight: "800" },
  caption: { fontSize: 12, fontWeight: "500" },
  headline: { fontSize: 22, fontWeight: "800" },
};

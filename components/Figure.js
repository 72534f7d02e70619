import AppText from "./AppText";

/** A large number followed by a small `suffix`, such as its unit. */
export default function Figure({ value, suffix, variant = "title", color }) {
  return (
    <AppText variant={variant} color={color}>
      {value}
      {Boolean(suffix) && " "}
      {Boolean(suffix) && (
        <AppText variant="figureSuffix" color="secondaryText">
          {suffix}
        </AppText>
      )}
    </AppText>
  );
}

export const ICONS_BY_TRANSITION_KIND = {
  rollover: "rotate-right",
  replacement: "swap-horizontal",
  reset: "calendar-refresh-outline",
  delivery: "tanker-truck",
};

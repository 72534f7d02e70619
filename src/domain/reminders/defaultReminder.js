/** A monthly reminder for every meter, each on its own reading day. */
export const DEFAULT_REMINDER = {
  kind: "auto",
  timeOfDay: "18:00",
  nudge: true,
};

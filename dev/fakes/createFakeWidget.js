export function createFakeWidget() {
  let timeline = [];

  return {
    async updateTimeline(entries) {
      timeline = entries;
    },

    /** Returns the content that the widget shows at `instant`. */
    getContentAt(instant) {
      return timeline.findLast(({ date }) => date <= new Date(instant))
        ?.content;
    },
  };
}

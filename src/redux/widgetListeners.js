import { startReconciler } from "./startReconciler";
import { selectWidgetTimeline } from "./widgetSelectors";

/** Sends the widget a new timeline whenever the state changes it. */
export function startWidgetListeners({ store, services }) {
  let sentJson = null;

  async function reconcileWidget() {
    const timeline = selectWidgetTimeline(store.getState());
    const json = JSON.stringify(timeline);
    if (json === sentJson) return;

    await services.widget.updateTimeline(timeline);
    sentJson = json;
  }

  return startReconciler(
    { store, services },
    {
      sliceNames: [
        "app",
        "meters",
        "properties",
        "readings",
        "reminders",
        "settings",
      ],
      reconcile: reconcileWidget,
    },
  );
}

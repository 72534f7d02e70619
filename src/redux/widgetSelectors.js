import { parseLocalDate } from "../domain/dates";
import {
  buildReadingLink,
  METERS_LINK,
  REMINDERS_LINK,
} from "../domain/reminders/reminderLinks";
import { calculateWidgetTimeline } from "../domain/reminders/widgetTimeline";
import { getTranslator } from "../i18n/i18n";
import { selectNow } from "./appSlice";
import {
  selectFormatters,
  selectLanguage,
  selectMemoizedTranslator,
} from "./localeSelectors";
import { selectMeterLabel } from "./meterLabelSelectors";
import { selectActiveMeters } from "./recordSelectors";
import { selectNextReadings } from "./reminderSelectors";

export function createEmptyWidgetContent({ language, hasMeters }) {
  const t = getTranslator(language);
  const section = hasMeters ? "widget.noReminder" : "widget.noMeter";

  return {
    title: t(`${section}.title`),
    caption: t(`${section}.caption`),
    summary: t(`${section}.title`),
    url: hasMeters ? REMINDERS_LINK : METERS_LINK,
  };
}

function createContent(state, { status, meter, dueDate, otherMeterCount }) {
  const t = selectMemoizedTranslator(state);
  const title = selectMeterLabel(state, meter);
  // The year is omitted, because the lock screen has room for a day and a month only.
  const date = selectFormatters(state).formatDate(
    dueDate,
    parseLocalDate(dueDate),
  );

  return {
    title,
    caption: t(`widget.${status}.caption`),
    headline: t(`widget.${status}.headline`, { date }),
    summary: t(`widget.${status}.summary`, { date, meter: title }),
    badge: otherMeterCount > 0 ? `+${otherMeterCount}` : "",
    meterType: meter.type,
    isFeedIn: Boolean(meter.isFeedIn),
    isOverdue: status === "overdue",
    url: buildReadingLink(meter),
  };
}

/**
 * `[{ date, content }]`, earliest first. `content` holds no null, because iOS
 * stores it in a property list. Without a due meter it has no `meterType`.
 */
export function selectWidgetTimeline(state) {
  const now = selectNow(state);
  const nextReadings = selectNextReadings(state);
  if (nextReadings.length === 0) {
    const content = createEmptyWidgetContent({
      language: selectLanguage(state),
      hasMeters: selectActiveMeters(state).length > 0,
    });
    return [{ date: now, content }];
  }

  return calculateWidgetTimeline(nextReadings, now).map((entry) => ({
    date: entry.date,
    content: createContent(state, entry),
  }));
}

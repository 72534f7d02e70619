import ReminderEditorScreen from "../features/reminders/ReminderEditorScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export function renderReminderScreens() {
  return (
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    </Stack.Group>
  );
}

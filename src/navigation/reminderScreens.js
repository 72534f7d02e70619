import ReminderEditorScreen from "../features/reminders/ReminderEditorScreen";
import { Stack } from "./stack";

export function renderReminderScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    </Stack.Group>
  );
}

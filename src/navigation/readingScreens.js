import AddReadingScreen from "../features/readings/AddReadingScreen";
import ReadAllScreen from "../features/readings/ReadAllScreen";
import ReadingResultScreen from "../features/readings/ReadingResultScreen";
import ReplaceMeterScreen from "../features/readings/ReplaceMeterScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./stack";

// With `getId`, a link to another meter or property opens its own form instead
// of handing the typed value to a different meter.
export function renderReadingScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="AddReading"
        component={AddReadingScreen}
        getId={({ params }) => params.readingId ?? params.meterId}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="ReadAll"
        component={ReadAllScreen}
        getId={({ params }) => params.propertyId}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="ReadingResult"
        component={ReadingResultScreen}
        options={SHEET_OPTIONS}
      />
      <Stack.Screen name="ReplaceMeter" component={ReplaceMeterScreen} />
    </Stack.Group>
  );
}

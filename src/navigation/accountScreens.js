import AccountScreen from "../features/account/AccountScreen";
import CreatePhraseScreen from "../features/account/CreatePhraseScreen";
import EnterPhraseScreen from "../features/account/EnterPhraseScreen";
import LostPhraseScreen from "../features/account/LostPhraseScreen";
import ShowPhraseScreen from "../features/account/ShowPhraseScreen";
import { Stack } from "./stack";

export function renderAccountScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="CreatePhrase" component={CreatePhraseScreen} />
      <Stack.Screen name="EnterPhrase" component={EnterPhraseScreen} />
      <Stack.Screen name="ShowPhrase" component={ShowPhraseScreen} />
      <Stack.Screen name="LostPhrase" component={LostPhraseScreen} />
    </Stack.Group>
  );
}

import { Platform } from "react-native";

import FormTextField from "../../../components/forms/FormTextField";

/** A form field whose words the keyboard neither corrects nor learns. */
export default function PhraseTextField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      keyboardType={Platform.select({
        android: "visible-password",
        ios: "ascii-capable",
      })}
      spellCheck={false}
      {...fieldProps}
    />
  );
}

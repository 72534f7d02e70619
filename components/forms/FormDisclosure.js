import { useFormikContext } from "formik";
import { useState } from "react";

import Disclosure from "../Disclosure";

/** A Disclosure that never hides an error in one of `fieldNames`. */
export default function FormDisclosure({ fieldNames, ...disclosureProps }) {
  const { errors, submitCount } = useFormikContext();
  const [isExpanded, setIsExpanded] = useState(false);

  const hasError = submitCount > 0 && fieldNames.some((name) => errors[name]);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Disclosure
      isExpanded={isExpanded}
      onChange={setIsExpanded}
      {...disclosureProps}
    />
  );
}

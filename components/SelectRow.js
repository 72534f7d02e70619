import { useState } from "react";

import ListRow from "./ListRow";
import OptionSheet from "./OptionSheet";

/** A row that shows the selected option and opens an OptionSheet. */
export default function SelectRow({
  title,
  options,
  value,
  placeholder,
  onChange,
  ...rowProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        title={title}
        value={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

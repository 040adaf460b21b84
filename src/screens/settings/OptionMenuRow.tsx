import { useState } from 'react';

import {
  type IconName,
  MenuRow,
  OptionSheet,
  type SelectOption,
} from '../../components/common';

interface OptionMenuRowProps<Value extends string> {
  title: string;
  icon: IconName;
  options: SelectOption<Value>[];
  value: Value;
  disabledReason?: string | null;
  onSelect(value: Value): void;
}

/** A row that shows a setting's value and opens its options in a sheet. */
export function OptionMenuRow<Value extends string>({
  title,
  icon,
  options,
  value,
  disabledReason,
  onSelect,
}: OptionMenuRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <MenuRow
        title={title}
        icon={icon}
        value={selectedOption?.label ?? value}
        disabledReason={disabledReason}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

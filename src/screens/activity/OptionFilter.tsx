import { useState } from 'react';

import {
  FilterPill,
  OptionSheet,
  type SelectOption,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';

const ALL_VALUES = 'all';

interface OptionFilterProps<Value extends string> {
  name: 'currency' | 'direction' | 'status';
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  /** Receives undefined when the filter is cleared. */
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`activity.${name}.title`);
  const allLabel = t(`activity.${name}.all`);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <FilterPill
        label={selectedLabel ?? title}
        accessibilityLabel={t('activity.filterLabel', {
          name: title,
          value: selectedLabel ?? allLabel,
        })}
        isActive={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | typeof ALL_VALUES>
        isVisible={isOpen}
        title={title}
        options={[{ value: ALL_VALUES, label: allLabel }, ...options]}
        value={value ?? ALL_VALUES}
        onSelect={(selection) =>
          onChange(selection === ALL_VALUES ? undefined : selection)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

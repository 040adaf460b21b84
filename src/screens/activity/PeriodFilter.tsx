import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, FilterPill } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/theme';
import { type DateRange, listPeriodPresets } from '../../utils/periodPresets';
import { DateRangeForm } from './DateRangeForm';

interface PeriodFilterProps {
  /** Undefined stands for the whole history. */
  range: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

export function PeriodFilter({ range, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const presets = listPeriodPresets(new Date());
  const selectedPreset = presets.find(
    ({ from, to }) => from === range?.from && to === range.to,
  );

  function formatRange(): string {
    if (selectedPreset) {
      return formatDate(selectedPreset.from, selectedPreset.labelStyle);
    }
    return range
      ? t('activity.period.range', {
          from: formatDate(range.from),
          to: formatDate(range.to),
        })
      : t('activity.period.allTime');
  }

  function selectRange(selection: DateRange | undefined) {
    setIsOpen(false);
    onChange(selection);
  }

  return (
    <>
      <FilterPill
        label={formatRange()}
        accessibilityLabel={t('activity.filterLabel', {
          name: t('activity.period.title'),
          value: formatRange(),
        })}
        isActive={range !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('activity.period.title')}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.presets}>
          <FilterPill
            label={t('activity.period.allTime')}
            isActive={range === undefined}
            onPress={() => selectRange(undefined)}
          />
          {presets.map((preset) => (
            <FilterPill
              key={preset.id}
              label={formatDate(preset.from, preset.labelStyle)}
              isActive={preset === selectedPreset}
              onPress={() => selectRange(preset)}
            />
          ))}
        </View>
        <DateRangeForm initialRange={range} onSubmit={selectRange} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

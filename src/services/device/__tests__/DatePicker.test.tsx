import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 2, 31);

async function renderPicker() {
  const onSelect = jest.fn();
  await renderWithProviders(
    <DatePicker
      title="From"
      value={new Date(2026, 0, 1)}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return onSelect;
}

test('iOS reports only the date that the user confirms', async () => {
  const onSelect = await renderPicker();

  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2026, 1, 1),
  );
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    SELECTED_DATE,
  );
  await pressButton('Done');

  expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('Android reports the date from the system dialog', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const onSelect = await renderPicker();
  platform.restore();

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, SELECTED_DATE);

  expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
});

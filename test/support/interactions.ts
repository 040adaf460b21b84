import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { AppState } from 'react-native';

/** Waits for an enabled control with this accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Starts on Welcome. */
export async function signIn(email: string, password: string) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Answers the open date picker. */
export async function selectDate(isoDate: string) {
  const picker = await screen.findByTestId('date-picker');
  await act(async () => picker.props.onSelect(parseISO(isoDate)));
}

export async function scanQrCode(text: string) {
  const scanner = await screen.findByTestId('qr-scanner');
  await act(async () => scanner.props.onScan(text));
}

/** Calls the listeners that are subscribed to React Native's AppState mock. */
export async function changeAppState(
  state: 'active' | 'inactive' | 'background',
) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([type], index) =>
        type === 'change' &&
        results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

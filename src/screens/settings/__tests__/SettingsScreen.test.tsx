import { act, screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { darkTheme } from '../../../styles/theme';
import { SettingsScreen } from '../SettingsScreen';

function renderSettings({
  user = {},
  hasBiometrics = true,
  promptResult = 'success',
} = {}) {
  const localAuthentication = {
    hasBiometrics: async () => hasBiometrics,
    authenticate: async () => promptResult,
  };
  return renderScreen(SettingsScreen, {
    user,
    services: { localAuthentication },
  });
}

async function selectOption(setting: RegExp, option: RegExp) {
  await pressButton(setting);
  await pressControl('radio', option);
}

describe('display currency', () => {
  test('shows the saved choice', async () => {
    await renderSettings();

    await selectOption(/Display currency/, /US dollar/);

    expect(
      await screen.findByRole('button', { name: /Display currency/ }),
    ).toHaveTextContent(/USD/);
  });

  test('reports a failed save', async () => {
    const { api, services } = await renderSettings();
    api.failOnce('updateProfile', 429, 'rate_limited');

    await selectOption(/Display currency/, /US dollar/);

    expect(services.snackbar.showMessage).toHaveBeenCalledWith(
      expect.stringMatching(/Too many attempts/),
    );
  });

  test('is disabled offline', async () => {
    const { services } = await renderSettings();

    act(() => services.network.setConnected(false));

    expect(
      await screen.findByRole('button', { name: /Display currency/ }),
    ).toBeDisabled();
  });
});

describe('biometrics', () => {
  test('turn on after a successful prompt', async () => {
    await renderSettings();

    await pressControl('switch', /Biometrics/);

    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });

  test('stay on after a dismissed prompt', async () => {
    const { api } = await renderSettings({
      user: { biometricsEnabled: true },
      promptResult: 'cancelled',
    });

    await pressControl('switch', /Biometrics/);

    expect(api.getRequests('updateProfile')).toEqual([]);
  });

  test('turn off on a device whose screen lock was removed', async () => {
    await renderSettings({
      user: { biometricsEnabled: true },
      hasBiometrics: false,
      promptResult: 'passcode_not_set',
    });

    await pressControl('switch', /Biometrics/);

    expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
  });

  test('are disabled on a device without any enrolled', async () => {
    await renderSettings({ hasBiometrics: false });

    expect(
      await screen.findByRole('switch', { disabled: true }),
    ).toHaveTextContent(/Add a face or fingerprint/);
  });
});

test('applies the chosen appearance to the app and to system views', async () => {
  const { services } = await renderSettings();

  await selectOption(/Appearance/, /Dark/);

  expect(screen.getByText('Settings')).toHaveStyle({
    color: darkTheme.colors.text,
  });
  expect(services.nativeAppearance.setAppearance).toHaveBeenLastCalledWith(
    'dark',
  );
});

test('stores the chosen language', async () => {
  const { store } = await renderSettings();

  await selectOption(/Language/, /English/);

  expect(store.getState().preferences.language).toBe('en');
});

test.each([
  [/Deutsch/, 'Einstellungen'],
  [/Español/, 'Ajustes'],
])('translates the screen when %s is chosen', async (option, title) => {
  await renderSettings();

  await selectOption(/Language/, option);

  expect(screen.getByText(title)).toBeVisible();
});

test('shows when a security hold ends', async () => {
  await renderSettings({ user: { holdEndsAt: '2099-03-03T12:00:00Z' } });

  expect(await screen.findByText(/until .*2099/)).toBeVisible();
});

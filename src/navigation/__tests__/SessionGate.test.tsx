import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../dev/api/routes/auth';
import { signIn } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const localAuthentication = {
  hasBiometrics: async () => true,
  authenticate: async () => 'cancelled',
};

test('offers biometrics after a sign-in', async () => {
  await renderApp({ isSignedIn: false, services: { localAuthentication } });

  await signIn('mara@example.com', PASSWORD);

  expect(
    await screen.findByRole('button', { name: 'Turn on biometrics' }),
  ).toBeVisible();
});

test('locks a restored session if biometrics are on', async () => {
  await renderApp({
    user: { biometricsEnabled: true },
    services: { localAuthentication },
  });

  expect(await screen.findByText('Portolan is locked')).toBeVisible();
});

test('protects the app switcher image during a session', async () => {
  const { services } = await renderApp();

  expect(services.screenCapture.protectAppSwitcher).toHaveBeenCalled();
});

import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { AppServices } from '../../src/types/services';
import { createTestContext, type TestOptions } from './createTestContext';
import { changeAppState } from './interactions';

/** Renders the whole app and waits for its first screen. */
export async function launchApp(services: AppServices) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
}

/** Simulates a cold start: only AsyncStorage and the state of services survive. */
export async function restartApp(services: AppServices) {
  await changeAppState('background');
  screen.unmount();
  await launchApp(services);
}

/** Renders the whole app with fake services and the in-memory API. */
export async function renderApp(options: TestOptions = {}) {
  const context = await createTestContext(options);
  await launchApp(context.services);
  return context;
}

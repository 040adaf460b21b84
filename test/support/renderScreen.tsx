import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../../src/context/AppProviders';
import { DeviceConfirmationOverlay } from '../../src/screens/auth/DeviceConfirmationOverlay';
import { ProfileLoader } from '../../src/screens/auth/ProfileLoader';
import { useAppSelector, useAppStore } from '../../src/store/hooks';
import { createTestContext, type TestOptions } from './createTestContext';

const Stack = createNativeStackNavigator();

function TestContent({ needsSession, onRender, children }) {
  const isSignedIn = useAppSelector(
    (state) => state.session.status === 'signedIn',
  );
  onRender(useAppStore());
  const content = <View testID="test-content">{children}</View>;

  if (!needsSession) {
    return content;
  }
  return (
    isSignedIn && (
      <ProfileLoader>
        {content}
        <DeviceConfirmationOverlay />
      </ProfileLoader>
    )
  );
}

/** Renders element inside the app's providers, with fake services and the in-memory API. */
export async function renderWithProviders(
  element: ReactElement,
  options: TestOptions = {},
) {
  const { api, services } = await createTestContext(options);
  let store;
  render(
    <AppProviders services={services}>
      <TestContent
        needsSession={options.isSignedIn ?? true}
        onRender={(appStore) => (store = appStore)}
      >
        {element}
      </TestContent>
    </AppProviders>,
  );
  await screen.findByTestId('test-content');
  return { api, services, store };
}

interface ScreenOptions extends TestOptions {
  params?: object;
  /** Further routes that the test visits, by name. */
  screens?: Record<string, ComponentType>;
}

/** Renders one screen in a stack. onNavigate receives (name, params) for each route that is not in the stack. */
export async function renderScreen(
  component: ComponentType,
  { params, screens = {}, ...options }: ScreenOptions = {},
) {
  const onNavigate = jest.fn();
  const context = await renderWithProviders(
    <NavigationContainer
      onUnhandledAction={({ type, payload }) =>
        onNavigate(payload?.name ?? type, payload?.params)
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="ScreenUnderTest"
          component={component}
          initialParams={params}
        />
        {Object.entries(screens).map(([name, screenComponent]) => (
          <Stack.Screen key={name} name={name} component={screenComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...context, onNavigate };
}

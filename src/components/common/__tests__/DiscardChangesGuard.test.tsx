import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton } from '../../../../test/support/interactions';
import { AppThemeProvider } from '../../../context/AppThemeProvider';
import { DiscardChangesGuard } from '../DiscardChangesGuard';
import { Screen } from '../Screen';

const Stack = createNativeStackNavigator();

function renderForm(hasChanges) {
  render(
    <AppThemeProvider appearance="light">
      <NavigationContainer
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">
            {() => <Screen title="List" />}
          </Stack.Screen>
          <Stack.Screen name="Form">
            {() => (
              <Screen title="Form">
                <DiscardChangesGuard hasChanges={hasChanges} />
              </Screen>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppThemeProvider>,
  );
}

it('leaves an unchanged form without asking', async () => {
  renderForm(false);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'List' })).toBeOnTheScreen();
});

it('stays on a changed form after Keep editing', async () => {
  renderForm(true);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('heading', { name: 'Form' })).toBeOnTheScreen();
});

it('leaves a changed form after Discard', async () => {
  renderForm(true);

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'List' })).toBeOnTheScreen();
});

it('closes the keyboard, which would cover the question', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderForm(true);

  await pressButton('Back');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

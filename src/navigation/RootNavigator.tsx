import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { invitationLinking, screenOptions } from './options';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParams>();

interface RootNavigatorProps {
  isSignedIn: boolean;
}

export function RootNavigator({ isSignedIn }: RootNavigatorProps) {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      theme={theme}
      linking={{ ...invitationLinking, enabled: !isSignedIn }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome">{() => null}</Stack.Screen>
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

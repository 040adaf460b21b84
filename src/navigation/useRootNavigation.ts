import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParams } from './types';

/** Also works inside the tabs, because unhandled actions bubble up to the root stack. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './types';

/** Each screen draws its own header. */
export const screenOptions = { headerShown: false };

export const invitationLinking: LinkingOptions<RootStackParams> = {
  prefixes: ['portolan://'],
  // Without the filter, an unmatched link could open a screen by its route name.
  filter: (url) => url.startsWith('portolan://invite/'),
  config: { screens: { Welcome: 'invite/:code?' } },
};

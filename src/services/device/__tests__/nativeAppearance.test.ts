import { Appearance } from 'react-native';

import { nativeAppearance } from '../nativeAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'appearance=%s sets the color scheme to %s',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    nativeAppearance.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);

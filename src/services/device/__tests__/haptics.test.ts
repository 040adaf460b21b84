import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

test('plays a light impact for a tap', () => {
  haptics.playTap();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

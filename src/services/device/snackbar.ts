import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';

import type { Snackbar } from '../../types/services';

const BACKGROUND_COLOR = '#323232';

export const snackbar: Snackbar = {
  showMessage(text) {
    NativeSnackbar.show({
      text,
      duration: NativeSnackbar.LENGTH_LONG,
      numberOfLines: 4,
      backgroundColor: BACKGROUND_COLOR,
    });
    // Android's snackbar announces itself and moves above the keyboard.
    if (Platform.OS === 'ios') {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(text);
    }
  },
};

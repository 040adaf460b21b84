import { K2D_400Regular } from '@expo-google-fonts/k2d/400Regular';
import { K2D_600SemiBold } from '@expo-google-fonts/k2d/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from './theme';

/** The fonts to load before the first screen renders. */
export const fontAssets = {
  [fontFamilies.regular]: K2D_400Regular,
  [fontFamilies.semiBold]: K2D_600SemiBold,
  ...Ionicons.font,
};

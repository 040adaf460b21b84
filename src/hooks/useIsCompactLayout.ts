import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True if a narrow screen or large text leaves no room for decoration beside a row's text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

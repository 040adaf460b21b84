import type { Tone } from '../../styles/theme';
import { compareAmounts } from '../../utils/amounts';

/** Returns the tone of an APY or of earnings. */
export function getYieldTone(value: string): Tone {
  const sign = compareAmounts(value, '0');
  if (sign === 0) {
    return 'text';
  }
  return sign > 0 ? 'success' : 'error';
}

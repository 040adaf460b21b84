import { AmountText, type AmountTextProps } from './AmountText';

/** Returns the largest variant in which `characterCount` characters fit on a 320 dp screen. */
function selectVariant(characterCount: number) {
  if (characterCount <= 13) {
    return 'displaySmall';
  }
  if (characterCount <= 18) {
    return 'headlineMedium';
  }
  return characterCount <= 22 ? 'titleLarge' : 'titleMedium';
}

/** The main figure of a screen. */
export function HeadlineAmount(textProps: Omit<AmountTextProps, 'variant'>) {
  return (
    <AmountText
      variant={selectVariant(textProps.children.length)}
      maxFontSizeMultiplier={1.3}
      {...textProps}
    />
  );
}

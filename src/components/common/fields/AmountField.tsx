import { useRef, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { fontFamilies, spacing } from '../../../styles/theme';
import {
  formatAmountInput,
  parseAmountInput,
  type AmountAsset,
} from '../../../utils/amountInput';
import { getAssetSymbol } from '../../../utils/assets';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Input } from '../Input';
import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

/** The digits share one line with the symbol and "Max". Larger text would hide some of them. */
const MAX_FONT_SCALE = 1.3;

interface AmountFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  asset: AmountAsset;
  /** Shows a "Max" button that enters this decimal string. */
  maxAmount?: string | null;
  /** Shows a "Max" button for an amount that the caller fetches and sets. */
  onMax?: () => void;
}

/** The form value is a decimal string for the API, or `''` while the text is not a valid amount. */
export function AmountField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ asset, maxAmount, onMax, ...fieldProps }: AmountFieldProps<Values, Name>) {
  const { t, regionalFormat } = useTranslation();
  const [typedText, setTypedText] = useState('');
  // react-hook-form validates inside onChange, before typedText is updated.
  const latestTextRef = useRef('');

  function parseText(text: string): string {
    return parseAmountInput(text, asset, regionalFormat).amount ?? '';
  }

  /** Returns `text` unless the form has since set another `amount`. */
  function getVisibleText(text: string, amount: string): string {
    return parseText(text) === amount
      ? text
      : formatAmountInput(amount, regionalFormat);
  }

  function validateFormat(amount: string): string | undefined {
    const text = getVisibleText(latestTextRef.current, amount);
    const { errorCode } = parseAmountInput(text, asset, regionalFormat);
    if (text.trim() === '' || !errorCode) {
      return undefined;
    }
    return t(`fieldErrors.${errorCode}`, {
      count: asset.decimals,
      decimalSeparator: regionalFormat.decimalSeparator,
    });
  }

  const {
    field: { ref, value, onChange, onBlur },
    layoutProps,
  } = useFormField(fieldProps, { validateFormat });

  function changeText(text: string) {
    latestTextRef.current = text;
    setTypedText(text);
    onChange(parseText(text));
  }

  const hasMaxButton = Boolean(maxAmount || onMax);

  function enterMaxAmount() {
    if (maxAmount) {
      changeText(formatAmountInput(maxAmount, regionalFormat));
    } else {
      onMax?.();
    }
  }

  return (
    <FieldLayout {...layoutProps}>
      <Input
        ref={ref}
        aria-label={fieldProps.label}
        value={getVisibleText(typedText, value ?? '')}
        onChangeText={changeText}
        onBlur={onBlur}
        editable={!fieldProps.isDisabled}
        isInvalid={Boolean(layoutProps.errorMessage)}
        inputMode="decimal"
        autoComplete="off"

        placeholder="0"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        trailing={
          <View
            style={[styles.trailing, !hasMaxButton && styles.trailingInset]}
          >
            <AppText
              tone="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {getAssetSymbol(asset.id)}
            </AppText>
            {hasMaxButton ? (
              <Button
                label={t('common.max')}
                variant="text"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isDisabled={fieldProps.isDisabled}
                onPress={enterMaxAmount}
              />
            ) : null}
          </View>
        }
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semiBold, fontSize: 20 },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  trailingInset: { paddingRight: spacing.md },
});

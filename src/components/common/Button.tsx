import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import {
  radii,
  sizes,
  spacing,
  type AppTheme,
  type Tone,
} from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  /** For a button whose screen already shows the reason. */
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primary',
  destructive: 'onPrimary',
};

function getVariantStyle(
  variant: ButtonVariant,
  isDisabled: boolean,
  { colors }: AppTheme,
): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: isDisabled ? colors.disabled : colors.primary };
    case 'destructive':
      return { backgroundColor: isDisabled ? colors.disabled : colors.error };
    case 'secondary':
      return {
        borderWidth: 1,
        borderColor: isDisabled ? colors.outline : colors.textSecondary,
      };
    case 'text':
      return { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabledReason,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const tone = isUnavailable ? 'textSecondary' : LABEL_TONES[variant];

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[styles.button, getVariantStyle(variant, isUnavailable, theme)]}
      >
        {isLoading && <ActivityIndicator color={theme.colors[tone]} />}
        {icon && !isLoading && <Icon name={icon} size={20} tone={tone} />}
        <AppText
          variant="titleMedium"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

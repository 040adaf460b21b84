import { Keyboard, StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../styles/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Touchable } from '../Touchable';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';

interface PickerButtonProps extends Omit<FieldLayoutProps, 'children'> {
  valueLabel: string | undefined;
  description?: string;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A labelled field that shows the current choice and opens a picker. */
export function PickerButton({
  valueLabel,
  description,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...layoutProps
}: PickerButtonProps) {
  const { t } = useTranslation();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout {...layoutProps}>
      <Touchable
        aria-label={layoutProps.label}
        aria-valuetext={valueLabel}
        disabled={isDisabled}
        onPress={openPicker}
      >
        <InputFrame isInvalid={Boolean(layoutProps.errorMessage)}>
          <View style={styles.texts}>
            <AppText
              variant="bodyLarge"
              tone={valueLabel && !isDisabled ? 'text' : 'textSecondary'}
            >
              {valueLabel ?? placeholder ?? t('common.select')}
            </AppText>
            {description ? (
              <AppText variant="bodySmall" tone="textSecondary">
                {description}
              </AppText>
            ) : null}
          </View>
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone="textSecondary" />
          </View>
        </InputFrame>
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: spacing.sm },
  icon: { paddingRight: spacing.md },
});

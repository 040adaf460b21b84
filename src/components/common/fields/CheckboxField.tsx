import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldMessage';
import { useFormField, type FormFieldProps } from './useFormField';

/** Must be checked unless `isOptional` is set. */
export function CheckboxField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: FormFieldProps<Values, Name>) {
  const { field, layoutProps } = useFormField(props, {
    requiredMessageKey: 'fieldErrors.consent_required',
  });
  const isChecked = Boolean(field.value);

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={props.label}
        aria-checked={isChecked}
        disabled={props.isDisabled}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          tone={isChecked ? 'primary' : 'textSecondary'}
        />
        <AppText style={styles.label}>{props.label}</AppText>
      </Touchable>
      <FieldMessage hint={props.hint} errorMessage={layoutProps.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});

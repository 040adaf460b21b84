import type { FieldPath, FieldValues } from 'react-hook-form';

import { useTranslation } from '../../hooks/useTranslation';
import { PasswordField, TextField, type TextFieldProps } from '../common';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export function EmailField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: Omit<TextFieldProps<Values, Name>, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      rules={{
        pattern: {
          value: EMAIL_PATTERN,
          message: t('fieldErrors.email_invalid'),
        },
      }}
      {...props}
    />
  );
}

export function NewPasswordField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const lengthHint = t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      autoComplete="new-password"
      returnKeyType="go"
      hint={lengthHint}
      maxLength={MAX_PASSWORD_LENGTH}
      rules={{ minLength: { value: MIN_PASSWORD_LENGTH, message: lengthHint } }}
      {...props}
    />
  );
}

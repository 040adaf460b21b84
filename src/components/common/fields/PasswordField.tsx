import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          tone="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

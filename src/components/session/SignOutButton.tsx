import { useTranslation } from '../../hooks/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';
import { Button } from '../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('auth.signOut')}
      variant="text"
      onPress={() => dispatch(endSession('signOut'))}
    />
  );
}

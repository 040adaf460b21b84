import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  IconButton,
  Notice,
  TextField,
} from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { StoredWalletsLink } from '../../components/wallet/StoredWalletsLink';
import { useServices } from '../../context/ServicesContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { useRedeemInvitationMutation } from '../../store/api/generated';
import { useAppSelector } from '../../store/hooks';

/** People also paste the whole invitation link. */
function parseInvitationCode(text: string): string {
  return text.trim().replace(/^portolan:\/\/invite\//i, '');
}

export function WelcomeScreen({
  navigation,
  route,
}: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSessionExpired = useAppSelector(
    (state) => state.session.endReason === 'expired',
  );
  const [redeemInvitation] = useRedeemInvitationMutation();
  const form = useForm({ values: { code: route.params?.code ?? '' } });
  const { submitError, setSubmitError } = useSubmitError(form);

  const submitForm = form.handleSubmit(async (values) => {
    const code = parseInvitationCode(values.code);
    try {
      await redeemInvitation({ redeemRequest: { code } }).unwrap();
      navigation.navigate('SignUp', { invitationCode: code });
    } catch (error) {
      if (hasErrorCode(error, 'invitation_invalid')) {
        form.setError('code', { message: t('errors.invitation_invalid') });
      } else {
        setSubmitError(error);
      }
    }
  });

  async function pasteCode() {
    const code = parseInvitationCode(await clipboard.getText());
    if (code) {
      form.setValue('code', code, { shouldValidate: true });
    }
  }

  const legalNotice = (
    <AppText variant="bodySmall" tone="textSecondary" align="center">
      {t('legal.summary')}
    </AppText>
  );

  return (
    <BrandedScreen
      title={t('common.appName')}
      subtitle={t('auth.welcome.tagline')}
      footer={!isKeyboardVisible && legalNotice}
    >
      {hasSessionExpired && (
        <Notice message={t('auth.welcome.sessionExpired')} />
      )}
      <Card>
        <TextField
          control={form.control}
          name="code"
          label={t('auth.welcome.invitationCode')}
          isMonospace
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon="clipboard-outline"
              tone="primary"
              label={t('common.paste')}
              onPress={pasteCode}
            />
          }
        />
        <Notice tone="error" message={submitError} />
        <Button
          label={t('common.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <View style={styles.signInRow}>
          <AppText tone="textSecondary">
            {t('auth.welcome.alreadyMember')}
          </AppText>
          <Button
            label={t('auth.signIn.submit')}
            variant="text"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </Card>
      <StoredWalletsLink />
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  signInRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

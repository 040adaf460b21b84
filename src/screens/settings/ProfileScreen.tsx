import { VerificationBanner } from '../../components/account/VerificationBanner';
import {
  AppText,
  Card,
  DetailRow,
  Notice,
  Screen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';

const IDENTITY_FIELDS = [
  'legalName',
  'companyName',
  'addressLine',
  'city',
] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const { formatCountryName, formatDate } = useFormatters();
  const user = useCurrentUser();

  return (
    <Screen title={t('settings.profile.title')}>
      <VerificationBanner />
      <Card>
        <DetailRow
          label={t('verification.title')}
          value={t(`verification.status.${user.kycStatus}`)}
          tone={user.kycStatus === 'verified' ? 'success' : 'warning'}
        />
        {IDENTITY_FIELDS.map(
          (name) =>
            user[name] && (
              <DetailRow
                key={name}
                label={t(`verification.fields.${name}`)}
                value={user[name]}
              />
            ),
        )}
        {user.country && (
          <DetailRow
            label={t('verification.fields.country')}
            value={formatCountryName(user.country)}
          />
        )}
      </Card>
      <Card>
        <DetailRow label={t('auth.email')} value={user.email} />
        <DetailRow
          label={t('auth.signUp.accountType')}
          value={t(`auth.userTypes.${user.type}`)}
        />
        <DetailRow
          label={t('settings.profile.memberSince')}
          value={formatDate(user.createdAt)}
        />
        <DetailRow
          label={t('settings.profile.timeZone')}
          value={user.timeZone.replaceAll('_', ' ')}
        />
        <AppText variant="bodySmall" tone="textSecondary">
          {t('settings.profile.timeZoneHint')}
        </AppText>
      </Card>
      <Notice message={t('settings.profile.changeHint')} />
    </Screen>
  );
}

import { View } from 'react-native';

import {
  AppText,
  Badge,
  Card,
  DetailRow,
  IconBadge,
  type IconName,
  MENU_ICON_SIZE,
  RowContent,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { isTranslationKey } from '../../services/i18n';
import type { CapabilityResponse } from '../../store/api/generated';
import { joinDetails } from '../../utils/text';

const RAIL_ICONS: Partial<Record<string, IconName>> = {
  SWIFT: 'globe-outline',
  ONCHAIN: 'wallet-outline',
  RAMP: 'swap-horizontal',
};

interface CapabilityProps {
  capability: CapabilityResponse;
}

function SendingLimits({ capability }: CapabilityProps) {
  const { t } = useTranslation();
  const { formatAmount, formatCountryList } = useFormatters();
  const { currency, corridors, perTxLimit, dailyLimit, remainingDailyLimit } =
    capability;

  return (
    <>
      <DetailRow
        label={t('settings.capabilities.perTransactionLimit')}
        value={formatAmount(perTxLimit, currency)}
      />
      <DetailRow
        label={t('settings.capabilities.dailyLimit')}
        value={formatAmount(dailyLimit, currency)}
      />
      <DetailRow
        label={t('settings.capabilities.remainingDailyLimit')}
        value={formatAmount(remainingDailyLimit, currency)}
      />
      {corridors.length > 0 && (
        <View accessible>
          <AppText tone="textSecondary">
            {t('settings.capabilities.corridors')}
          </AppText>
          <AppText>{formatCountryList(corridors)}</AppText>
        </View>
      )}
    </>
  );
}

export function CapabilityCard({ capability }: CapabilityProps) {
  const { t } = useTranslation();
  const { rail, currency, direction, canSend, legacy } = capability;
  const usableDirection = direction === 'both' && !canSend ? 'in' : direction;
  const railKey = `settings.capabilities.rails.${rail}`;

  return (
    <Card>
      <RowContent
        title={t(
          isTranslationKey(railKey)
            ? railKey
            : 'settings.capabilities.bankRail',
          { rail },
        )}
        titleVariant="titleMedium"
        subtitle={joinDetails(
          currency,
          t(`settings.capabilities.directions.${usableDirection}`),
        )}
        leading={
          <IconBadge
            icon={RAIL_ICONS[rail] ?? 'business-outline'}
            variant="tile"
            size={MENU_ICON_SIZE}
          />
        }
        trailing={
          legacy && (
            <Badge label={t('settings.capabilities.legacy')} tone="warning" />
          )
        }
      />
      {canSend && <SendingLimits capability={capability} />}
      {!canSend && direction !== 'in' && (
        <AppText tone="textSecondary">
          {t('settings.capabilities.businessOnly')}
        </AppText>
      )}
      {legacy && (
        <AppText variant="bodySmall" tone="textSecondary">
          {t('settings.capabilities.legacyHint')}
        </AppText>
      )}
    </Card>
  );
}

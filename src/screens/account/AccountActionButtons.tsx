import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type {
  AccountBalance,
  FiatAccountResponse,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { canReceiveTransfers } from '../../utils/bankDetails';

interface AccountActionButtonsProps {
  account: AccountBalance | FiatAccountResponse;
}

export function AccountActionButtons({ account }: AccountActionButtonsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const disabledReason = useOutgoingDisabledReason();
  const isOutgoingDisabled =
    disabledReason !== null || account.status !== 'active';
  const isFiatAccount = 'incomingRails' in account;
  const accountId = account.id;
  const assetId = account.asset.id;

  return (
    <>
      <View style={styles.buttons}>
        {(!isFiatAccount || canReceiveTransfers(account)) && (
          <ActionButton
            icon="arrow-down"
            label={t('account.actions.receive')}
            onPress={() =>
              navigation.navigate(
                'Receive',
                isFiatAccount ? { accountId } : { assetId },
              )
            }
          />
        )}
        {isFiatAccount && features.canPay && (
          <ActionButton
            icon="arrow-up"
            label={t('account.actions.pay')}
            isDisabled={isOutgoingDisabled}
            onPress={() => navigation.navigate('Tabs', { screen: 'PayTab' })}
          />
        )}
        {!isFiatAccount && features.canSendFromWallet && (
          <ActionButton
            icon="arrow-up"
            label={t('account.actions.send')}
            isDisabled={isOutgoingDisabled}
            onPress={() => navigation.navigate('WalletSend', { assetId })}
          />
        )}
        {features.canConvert && (
          <ActionButton
            icon="swap-horizontal"
            label={t('account.actions.convert')}
            isDisabled={isOutgoingDisabled}
            onPress={() =>
              navigation.navigate('Convert', { fromAsset: assetId })
            }
          />
        )}
        <ActionButton
          icon="document-text-outline"
          label={t('account.actions.statement')}
          onPress={() => navigation.navigate('Statements', { accountId })}
        />
      </View>
      {disabledReason !== null && (
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {disabledReason}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});

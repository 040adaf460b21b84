import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, Screen } from '../../components/common';
import { OutcomeHeader } from '../../components/payments/OutcomeHeader';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { usePaymentRecovery } from './usePaymentRecovery';

export function PaymentRecoveryScreen({
  navigation,
}: RootScreenProps<'PaymentRecovery'>) {
  const { t } = useTranslation();
  const { rejectionMessage } = usePaymentRecovery();

  if (rejectionMessage) {
    return (
      <Screen
        hasBackButton={false}
        contentStyle={styles.content}
        footer={
          <Button label={t('common.close')} onPress={navigation.goBack} />
        }
      >
        <OutcomeHeader
          icon="close"
          tone="error"
          title={t('paymentStatus.recovery.rejectedTitle')}
          message={rejectionMessage}
        />
      </Screen>
    );
  }

  return (
    <Screen
      hasBackButton={false}
      contentStyle={styles.content}
      footer={
        <Button
          variant="secondary"
          label={t('paymentStatus.recovery.later')}
          onPress={navigation.goBack}
        />
      }
    >
      <OutcomeHeader
        icon="cloud-offline-outline"
        tone="warning"
        title={t('paymentStatus.recovery.title')}
        message={t('paymentStatus.recovery.message')}
      />
      <ActivityIndicator aria-label={t('common.loading')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

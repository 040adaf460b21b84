import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecurityHoldNotice } from '../../components/account/SecurityHoldNotice';
import { VerificationBanner } from '../../components/account/VerificationBanner';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SearchPanel,
  SectionTitle,
} from '../../components/common';
import { SupplierList } from '../../components/suppliers/SupplierList';
import { SupplierRow } from '../../components/suppliers/SupplierRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../styles/theme';
import { PayActions } from './PayActions';
import { UnsignedBatchNotice } from './UnsignedBatchNotice';

function UnverifiedPayScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('pay.title')}
      hasBackButton={false}
      footer={
        <Button
          label={t('pay.send')}
          disabledReason={t('common.disabledReason.unverified')}
          onPress={() => undefined}
        />
      }
    >
      <VerificationBanner />
      <EmptyState
        icon="paper-plane-outline"
        title={t('pay.unverifiedTitle')}
        hint={t('pay.unverifiedHint')}
      />
    </Screen>
  );
}

export function PayScreen() {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const [search, setSearch] = useState('');

  if (kycStatus !== 'verified') {
    return <UnverifiedPayScreen />;
  }

  const header = (
    <View style={styles.header}>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offline.title')}
          message={t('pay.offline')}
        />
      )}
      <SecurityHoldNotice />
      <UnsignedBatchNotice />
      <PayActions isDisabled={isOffline} />
      <SectionTitle
        title={t('pay.chooseSupplier')}
        action={{
          label: t('pay.manageSuppliers'),
          onPress: () => navigation.navigate('Suppliers'),
        }}
      />
    </View>
  );

  return (
    <Screen
      hasBackButton={false}
      isScrollable={false}
      panel={
        <SearchPanel
          title={t('pay.title')}
          label={t('suppliers.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <SupplierList
        search={search}
        header={search === '' ? header : undefined}
        renderSupplier={(supplier) => (
          <SupplierRow
            supplier={supplier}
            onPress={() =>
              navigation.navigate('PaymentForm', { supplierId: supplier.id })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});

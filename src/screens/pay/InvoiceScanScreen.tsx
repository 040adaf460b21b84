import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, Screen } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useLazyListSuppliersQuery } from '../../store/api/generated';
import {
  type EpcParseResult,
  type EpcPayment,
  parseEpcCode,
} from '../../utils/epcParser';

const EPC_CURRENCY = 'EUR';

export function InvoiceScanScreen({
  navigation,
}: RootScreenProps<'InvoiceScan'>) {
  const { t } = useTranslation();
  const { QrScanner, haptics } = useServices();
  const [listSuppliers] = useLazyListSuppliersQuery();
  const { runAction, errorMessage } = useAsyncAction();
  const [scanResult, setScanResult] = useState<EpcParseResult>();

  /** Matches by IBAN and never by name, so that a forged invoice cannot pass as a saved supplier's. */
  async function openPayment({
    name,
    iban,
    bic,
    amount,
    reference,
  }: EpcPayment) {
    const { items } = await listSuppliers({ iban }).unwrap();
    const supplier = items.find(({ currency }) => currency === EPC_CURRENCY);
    const payment = { amount: amount ?? '', reference, toAsset: EPC_CURRENCY };
    haptics.playSuccess();
    if (supplier) {
      navigation.replace('PaymentForm', {
        supplierId: supplier.id,
        ...payment,
      });
    } else {
      const defaults = {
        name,
        iban,
        swift: bic,
        country: iban.slice(0, 2),
        currency: EPC_CURRENCY,
      };
      navigation.replace('SupplierForm', { defaults, payment });
    }
  }

  function handleScan(text: string) {
    const result = parseEpcCode(text);
    setScanResult(result);
    if (result.payment) {
      void runAction(() => openPayment(result.payment));
    }
  }

  return (
    <Screen title={t('pay.scan.title')}>
      <QrScanner onScan={handleScan} style={styles.scanner} />
      {scanResult?.errorCode && (
        <Notice
          tone="error"
          message={t(`pay.scan.errors.${scanResult.errorCode}`)}
        />
      )}
      {scanResult?.payment && (
        <Notice
          tone="error"
          message={errorMessage}
          action={{
            label: t('common.retry'),
            onPress: () => runAction(() => openPayment(scanResult.payment)),
          }}
        />
      )}
      <Notice icon="qr-code-outline" message={t('pay.scan.hint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1 },
});

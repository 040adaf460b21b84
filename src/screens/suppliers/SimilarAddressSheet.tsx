import { View } from 'react-native';

import {
  AppText,
  ConfirmationSheet,
  GroupedIdentifier,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';

export interface SimilarAddress {
  supplierName: string;
  savedAddress: string;
  newAddress: string;
}

interface SimilarAddressSheetProps {
  similarAddress: SimilarAddress;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SimilarAddressSheet({
  similarAddress,
  onConfirm,
  onCancel,
}: SimilarAddressSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('suppliers.similarAddress.title')}
      message={t('suppliers.similarAddress.message', {
        name: similarAddress.supplierName,
      })}
      confirmLabel={t('suppliers.similarAddress.confirm')}
      cancelLabel={t('suppliers.similarAddress.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {(['savedAddress', 'newAddress'] as const).map((name) => (
        <View key={name} accessible>
          <AppText variant="bodySmall" tone="textSecondary">
            {t(`suppliers.similarAddress.${name}`)}
          </AppText>
          <GroupedIdentifier value={similarAddress[name]} />
        </View>
      ))}
    </ConfirmationSheet>
  );
}

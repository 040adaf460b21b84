import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  GroupedIdentifier,
  Icon,
  RowContent,
  Touchable,
} from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useRowErrorMessage } from '../../hooks/useRowErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { RowPreview } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

const MESSAGE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
} as const;

interface RowMessageProps {
  tone: keyof typeof MESSAGE_ICONS;
  children: string;
}

function RowMessage({ tone, children }: RowMessageProps) {
  return (
    <View style={styles.message}>
      <Icon name={MESSAGE_ICONS[tone]} size={18} tone={tone} />
      <AppText variant="bodySmall" tone={tone} style={styles.messageText}>
        {children}
      </AppText>
    </View>
  );
}

interface BatchPreviewRowProps {
  row: RowPreview;
  isDisabled: boolean;
  onPress: () => void;
}

export function BatchPreviewRow({
  row,
  isDisabled,
  onPress,
}: BatchPreviewRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount, formatDate, formatDecimal } = useFormatters();
  const { formatRouteName } = usePaymentFormatters();
  const { formatRowError } = useRowErrorMessage();
  const {
    terms,
    counterparty,
    payeeCheck,
    duplicatePayment,
    duplicateRowNumber,
  } = row;
  // The currency of an invalid row can be any text.
  const amountText = terms
    ? formatAmount(terms.amountOut, terms.to)
    : row.amount && formatDecimal(row.amount, { minDecimals: 2 });
  // The user has not seen a new supplier's account before, and a transfer to an address is irreversible.
  const identifier =
    counterparty?.address ??
    (row.isNewSupplier
      ? (counterparty?.iban ?? counterparty?.accountNumber)
      : null);

  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.container, { backgroundColor: colors.surface }]}
    >
      <RowContent
        title={row.name || t('batches.unnamed')}
        subtitle={joinDetails(
          t('csvImport.row', { number: row.rowNumber }),
          row.sentReference ?? row.reference,
        )}
        hasChevron={!terms}
        trailing={
          <>
            <AppText variant="titleMedium">{amountText}</AppText>
            {row.isNewSupplier && <Badge label={t('batches.newSupplier')} />}
          </>
        }
      />
      {terms && (
        <AppText variant="bodySmall" tone="textSecondary">
          {formatRouteName({
            rail: terms.rail,
            fromAsset: terms.from,
            toAsset: terms.to,
          })}
        </AppText>
      )}
      {identifier ? (
        <GroupedIdentifier
          value={identifier}
          hasHighlightedEnds={Boolean(counterparty?.address)}
        />
      ) : null}
      {row.errors.map((error) => (
        <RowMessage key={`${error.field}/${error.code}`} tone="error">
          {formatRowError(error)}
        </RowMessage>
      ))}
      {payeeCheck && (
        <RowMessage
          tone={payeeCheck.result === 'match' ? 'success' : 'warning'}
        >
          {t(`batches.payeeCheck.${payeeCheck.result}`, {
            name: payeeCheck.actualName ?? '',
          })}
        </RowMessage>
      )}
      {duplicatePayment && (
        <RowMessage tone="warning">
          {t('review.duplicate.message', {
            date: formatDate(duplicatePayment.createdAt),
          })}
        </RowMessage>
      )}
      {duplicateRowNumber !== null && (
        <RowMessage tone="warning">
          {t('batches.duplicateRow', { number: duplicateRowNumber })}
        </RowMessage>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  message: { flexDirection: 'row', gap: spacing.xs },
  messageText: { flex: 1 },
});

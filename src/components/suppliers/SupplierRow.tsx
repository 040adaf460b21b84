import { useFormatters } from '../../hooks/useFormatters';
import type { SupplierResponse } from '../../store/api/generated';
import { maskAccountNumber } from '../../utils/identifiers';
import { joinDetails } from '../../utils/text';
import { Icon, ListRow } from '../common';
import { SupplierAvatar } from './SupplierAvatar';

interface SupplierRowProps {
  supplier: SupplierResponse;
  onPress: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function SupplierRow({
  supplier,
  onPress,
  isChecked,
}: SupplierRowProps) {
  const { formatAssetLabel } = useFormatters();
  const { name, currency, stablecoin, network } = supplier;
  const accountNumber = supplier.iban ?? supplier.accountNumber;
  const isCheckbox = isChecked !== undefined;

  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      title={name}
      subtitle={joinDetails(
        accountNumber && `${currency} ${maskAccountNumber(accountNumber)}`,
        stablecoin && formatAssetLabel(`${stablecoin}:${network}`),
      )}
      maxLines={2}
      leading={<SupplierAvatar name={name} />}
      trailing={
        isCheckbox && (
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            tone={isChecked ? 'primary' : 'textSecondary'}
          />
        )
      }
      hasChevron={!isCheckbox}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

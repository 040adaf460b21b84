import type {
  TransactionKind,
  TransactionListItem,
  TransactionStatus,
} from '../../store/api/generated';
import type { Tone } from '../../styles/theme';
import { IconBadge, type IconName } from '../common';

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

const KIND_STYLES: Record<TransactionKind, IconStyle> = {
  incoming: { icon: 'arrow-down', tone: 'success' },
  onchain_receive: { icon: 'arrow-down', tone: 'success' },
  payment: { icon: 'arrow-up', tone: 'primary' },
  onchain_send: { icon: 'arrow-up', tone: 'primary' },
  conversion: { icon: 'swap-horizontal', tone: 'primary' },
  vault_deposit: { icon: 'trending-up', tone: 'primary' },
  vault_withdraw: { icon: 'wallet-outline', tone: 'primary' },
};

const STATUS_STYLES: Partial<Record<TransactionStatus, IconStyle>> = {
  failed: { icon: 'alert', tone: 'error' },
  returned: { icon: 'return-down-back', tone: 'error' },
  cancelled: { icon: 'close', tone: 'textSecondary' },
};

interface TransactionIconProps {
  transaction: TransactionListItem;
  size?: number;
}

export function TransactionIcon({ transaction, size }: TransactionIconProps) {
  const iconStyle =
    STATUS_STYLES[transaction.status] ?? KIND_STYLES[transaction.kind];
  return <IconBadge {...iconStyle} size={size} />;
}

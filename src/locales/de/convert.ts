import type { Translations } from '../en';

export const convert: Translations['convert'] = {
  title: 'Tauschen',
  from: 'Von',
  to: 'In',
  swap: 'Währungen vertauschen',
  sides: { amountIn: 'Sie tauschen', amountOut: 'Sie erhalten' },
  estimatedOut: 'Sie erhalten ca.',
  estimatedTotal: 'Sie zahlen ca.',
  emptyTitle: 'Noch nichts umzutauschen',
  emptyHint:
    'Sie können umtauschen, sobald Sie Konten in zwei Währungen oder ein Konto und eine Wallet haben.',
  walletHint:
    'Richten Sie Ihre Wallet auf diesem Gerät ein, um Kryptowerte umzutauschen.',
  openWallet: 'Wallet öffnen',
};

import type { Translations } from '../en';

export const convert: Translations['convert'] = {
  title: 'Convertir',
  from: 'De',
  to: 'A',
  swap: 'Intercambiar monedas',
  sides: { amountIn: 'Conviertes', amountOut: 'Recibes' },
  estimatedOut: 'Recibes aprox.',
  estimatedTotal: 'Pagas aprox.',
  emptyTitle: 'Aún no hay nada que convertir',
  emptyHint:
    'Podrás convertir cuando tengas cuentas en dos monedas, o una cuenta y una billetera.',
  walletHint:
    'Configura tu billetera en este teléfono para convertir criptoactivos.',
  openWallet: 'Abrir billetera',
};

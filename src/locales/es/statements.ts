import type { Translations } from '../en';

export const statements: Translations['statements'] = {
  title: 'Extractos',
  create: 'Crear extracto',
  account: {
    label: 'Cuenta',
    kinds: { fiat: 'Cuenta de pago', wallet: 'Billetera', vault: 'Bóveda' },
    closed: 'Cerrada',
  },
  period: {
    label: 'Periodo',
    quarter: 'T{{quarter}} {{year}}',
    custom: 'Elegir fechas',
  },
  format: {
    label: 'Formato',
    names: {
      pdf: 'PDF',
      csv: 'CSV',
      xero: 'Xero',
      quickbooks: 'QuickBooks',
      camt053: 'camt.053',
    },
    hints: {
      pdf: 'Para leer, imprimir o enviar',
      csv: 'Para Excel y otras hojas de cálculo',
      xero: 'CSV para importar en Xero',
      quickbooks: 'CSV para importar en QuickBooks',
      camt053: 'XML ISO 20022 para software contable',
    },
  },
  preparing: 'Preparando tu extracto',
  progress: 'Preparando… {{percent}} %',
  failed: 'No se pudo crear este extracto. Vuelve a crearlo.',
  rowCount: {
    zero: 'Sin movimientos',
    one: '1 movimiento',
    other: '{{count}} movimientos',
  },
  history: {
    title: 'Tus extractos',
    empty:
      'Los extractos que crees se guardan aquí para que puedas volver a compartirlos.',
    loadMore: 'Ver extractos anteriores',
  },
  noAccounts: {
    title: 'Aún no hay extractos',
    hint: 'Podrás crear extractos cuando tengas una cuenta o una billetera.',
  },
};

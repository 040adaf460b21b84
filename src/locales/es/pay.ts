import type { Translations } from '../en';

export const pay: Translations['pay'] = {
  title: 'Pagar',
  send: 'Enviar un pago',
  unverifiedTitle: 'Paga a proveedores por transferencia o con stablecoins',
  unverifiedHint: 'Verás el tipo de cambio y cada comisión antes de confirmar.',
  actions: {
    addSupplier: 'Añadir proveedor',
    scan: 'Escanear factura',
    batch: 'Pagar a varios',
  },
  chooseSupplier: '¿A quién pagas?',
  manageSuppliers: 'Gestionar',
  formTitle: 'Nuevo pago',
  amount: 'Importe',
  amountSide: 'Importe fijo',
  sides: { amountOut: 'Recibe', amountIn: 'Pagas' },
  feeHint: 'Las comisiones se suman aparte.',
  available: 'Disponible: {{amount}}',
  reference: 'Concepto',
  referencePlaceholder: 'Número de factura',
  review: 'Revisar',
  duplicatePayment: 'Repetir pago',
  offline: 'Podrás volver a pagar cuando recuperes la conexión.',
  supplierDeleted: 'Este proveedor se eliminó',
  arrival: { minutes: 'En minutos', today: 'Hoy', date: 'Para el {{date}}' },
  routes: {
    title: 'Forma de pago',
    fromAccount: '{{method}} desde {{currency}}',
    fromWallet: '{{method}} desde tu billetera',
    hint: 'Indica cuánto recibe para comparar costo y rapidez.',
    comparisonFailed:
      'No pudimos comparar los costos. Verás el costo total antes de confirmar.',
    cost: 'Cuesta {{amount}}',
    total: 'Pagas {{amount}}',
    cheapest: 'Más barata',
    fastest: 'Más rápida',
    noneTitle: 'Aún no hay forma de pagar a este proveedor',
    noneHint:
      'Tu cuenta no puede enviar {{currency}} a {{country}} con estos datos. Añade otra forma de pago o consulta al equipo que te invitó.',
  },
  limits:
    'Tu límite de {{rail}} es de {{limit}} por pago y hoy te quedan {{remaining}}.',
  charges: {
    label: 'Gastos de otros bancos',
    options: { OUR: 'Yo (OUR)', SHA: 'Ambos (SHA)' },
    hint: {
      OUR: 'Tu comisión los cubre, así que llega el importe completo.',
      SHA: 'Con gastos compartidos, los bancos intermediarios pueden descontar los suyos, así que puede llegar menos.',
    },
  },
  scan: {
    title: 'Escanear factura',
    hint: 'Apunta la cámara al código QR SEPA de la factura, también llamado GiroCode.',
    errors: {
      not_epc:
        'No es un código de pago SEPA. Búscalo junto a los datos bancarios de la factura.',
      invalid_details:
        'El nombre, el IBAN o el BIC de este código no es válido. Pide otra factura a tu proveedor.',
      invalid_amount:
        'Este código no tiene un importe válido en euros. Escribe el pago a mano.',
    },
  },
};

import type { Translations } from '../en';

export const batches: Translations['batches'] = {
  title: 'Pagos por lotes',
  introTitle: 'Paga a varios proveedores a la vez',
  introHint:
    'Combina transferencias y stablecoins, hasta 1000 pagos. Revísalos juntos y confirma una sola vez.',
  importFile: 'Importar archivo CSV',
  chooseSuppliers: 'Elegir proveedores',
  recent: 'Tus lotes',
  empty: 'Aquí verás tus borradores y lotes anteriores.',
  status: {
    draft: 'Sin pagar',
    unsigned: 'Falta firma',
    unpaid: '{{count}} sin pagar',
    pending: 'En proceso',
    returned: 'Con devoluciones',
    completed: 'Completado',
  },
  continue: {
    zero: 'Continuar',
    one: 'Seguir con 1 proveedor',
    other: 'Seguir con {{count}} proveedores',
  },
  selectionRequired: 'Marca los proveedores a los que quieres pagar.',
  amountsTitle: 'Indica los importes',
  reviewTitle: 'Revisar lote',
  paymentCount: { one: '1 pago', other: '{{count}} pagos' },
  networkFees: 'Comisiones de red en {{network}}',
  marginHint:
    'Los tipos de cambio y las comisiones de red se fijan al confirmar. Si superan un máximo de arriba, te volveremos a preguntar.',
  limitsTitle: 'Límites diarios tras este lote',
  limitRemaining: '{{name}}: quedan {{amount}}',
  limitExceeded: '{{name}}: {{amount}} por encima del límite',
  rails: { ONCHAIN: 'Billetera', RAMP: 'Conversiones' },
  errorCount: {
    one: 'Corrige o quita 1 fila para continuar.',
    other: 'Corrige o quita {{count}} filas para continuar.',
  },
  warningCount: {
    one: '1 pago tiene un aviso. Revísalo en la lista antes de confirmar.',
    other:
      '{{count}} pagos tienen avisos. Revísalos en la lista antes de confirmar.',
  },
  unnamed: 'Sin nombre',
  newSupplier: 'Proveedor nuevo',
  payeeCheck: {
    match: 'El nombre coincide con la cuenta',
    close_match: 'El banco tiene esta cuenta a nombre de «{{name}}».',
    no_match: 'El nombre no coincide con esta cuenta.',
    not_possible: 'No pudimos comprobar el nombre.',
  },
  duplicateRow: 'Mismo proveedor, importe y concepto que la fila {{number}}.',
  nothingToPay: 'No queda nada por pagar en este lote',
  confirm: { one: 'Confirmar 1 pago', other: 'Confirmar {{count}} pagos' },
  sign: { one: 'Firmar 1 envío', other: 'Firmar {{count}} envíos' },
  signingProgress: 'Enviando {{count}} de {{total}}',
  recipient: 'Destinatario',
  cheapestRoute: 'La opción más barata',
  removeRow: 'Quitar',
  retryRow: 'Reintentar este pago',
  reviewUnpaid: {
    one: 'Revisar 1 pago pendiente',
    other: 'Revisar {{count}} pagos pendientes',
  },
  progress: {
    title: 'Progreso del lote',
    label: 'Pagos completados',
    count: '{{count}} de {{total}}',
    complete: 'Llegaron todos los pagos.',
    inTransit: '{{count}} en camino',
    unsigned: '{{count}} por firmar',
    unpaid: '{{count}} sin pagar',
    returned: '{{count}} con devolución',
  },
  interrupted: {
    title: 'Hay un lote sin terminar',
    message: {
      one: '1 envío aún necesita tu firma.',
      other: '{{count}} envíos aún necesitan tu firma.',
    },
    action: 'Continuar lote',
  },
  deletion: {
    action: 'Eliminar lote',
    title: '¿Eliminar este lote?',
    message: 'No se ha pagado nada de este lote. Se perderán tus correcciones.',
  },
};

import type { Translations } from '../en';

export const transactions: Translations['transactions'] = {
  kind: {
    incoming: 'Dinero recibido',
    payment: 'Pago',
    conversion: 'Conversión',
    onchain_send: 'Envío desde billetera',
    onchain_receive: 'Recibido en billetera',
    vault_deposit: 'Depósito en bóveda',
    vault_withdraw: 'Retiro de bóveda',
  },
  conversionTitle: '{{from}} a {{to}}',
  cost: 'Costo {{amount}}',
  returnCredit: 'Devolución',
  today: 'Hoy',
  yesterday: 'Ayer',
  nextPageFailed: 'No se cargaron los movimientos anteriores.',
  accountList: {
    title: 'Movimientos',
    emptyTitle: 'Aún no hay movimientos',
    emptyHint: 'Aquí verás el dinero que entra y sale.',
  },
  timeline: {
    draft: 'Creado',
    awaiting_signature: 'Firma solicitada',
    submitted: 'Enviado',
    processing: 'En camino',
    completed: 'Llegó',
    failed: 'No se pudo completar',
    returned: 'Devuelto',
    cancelled: 'Cancelado antes del envío',
    upcoming: 'Llegada',
    estimate: 'Previsión: {{time}}',
    announcement: 'Estado: {{status}}',
  },
  outcome: {
    failed: 'No se pudo completar',
    returned: 'Este pago se devolvió',
    cancelled: 'No se envió nada',
    rejected: 'Esta transferencia se devuelve al remitente',
  },
  failureReasons: {
    unknown:
      'No se indicó el motivo. Revisa los datos antes de volver a intentarlo.',
    account_closed: 'La cuenta de destino está cerrada.',
    account_frozen: 'Tu cuenta se bloqueó antes de que saliera el dinero.',
    account_unknown:
      'El banco de destino no encontró la cuenta. Confirma los datos con el destinatario.',
    address_invalid:
      'No se aceptó la dirección de billetera. Revísala antes de volver a intentarlo.',
    amount_invalid: 'Nuestro socio no aceptó el importe. Prueba con otro.',
    amount_mismatch:
      'Nuestro socio no aceptó el importe cotizado. Pide una nueva cotización.',
    asset_not_supported: 'Nuestro socio no admite esta moneda. Elige otra.',
    beneficiary_bank_rejected:
      'El banco de destino rechazó el pago. Confirma los datos con el destinatario.',
    beneficiary_incomplete:
      'Faltan datos del destinatario. Edita el proveedor y vuelve a intentarlo.',
    beneficiary_name_invalid:
      'El banco no aceptó el nombre del destinatario. Edita el proveedor y vuelve a intentarlo.',
    conversion_failed:
      'Nuestro socio no pudo completar la conversión. Inténtalo más tarde.',
    currency_mismatch: 'La cuenta de destino no acepta esta moneda.',
    deposit_excessive: 'Nuestro socio recibió más que el importe cotizado.',
    deposit_late:
      'El dinero llegó a nuestro socio cuando el tipo de cambio ya había vencido.',
    deposit_short: 'Nuestro socio recibió menos que el importe cotizado.',
    fee_mismatch:
      'La comisión de nuestro socio cambió. Pide una nueva cotización.',
    funding_expired: 'No se firmó a tiempo. Pide una nueva cotización.',
    insufficient_funds:
      'No había saldo suficiente cuando debía salir el dinero.',
    rail_not_enabled:
      'Tu cuenta no está habilitada para este tipo de transferencia.',
    reference_invalid:
      'El banco no aceptó el concepto. Prueba con uno más sencillo.',
    price_expired:
      'El tipo de cambio venció antes de que nuestro socio pudiera aceptarlo. Pide una nueva cotización.',
    price_unknown:
      'Nuestro socio ya no ofrece este tipo de cambio. Pide una nueva cotización.',
    replaced: 'Otra transacción de tu billetera sustituyó a esta.',
    reverted: 'La red la rechazó. Solo se gastó la comisión de red.',
    transfer_missing:
      'La red la procesó, pero no se movió ningún token. Solo se gastó la comisión de red.',
    sender_not_permitted:
      'Esta cuenta solo recibe transferencias SWIFT de tus propias cuentas y de remitentes aprobados. Pide al equipo que te invitó que apruebe a este remitente.',
  },
  detail: {
    title: 'Movimiento',
    amounts: 'Importes',
    details: 'Detalles',
    amount: 'Importe',
    fee: 'Comisión',
    rate: 'Tipo de cambio',
    midRate: 'Cambio medio',
    conversionCost: 'Costo total (comisión y cambio)',
    convertedAmount: 'Convertido a',
    networkFee: 'Comisión de red pagada',
    maxNetworkFee: 'Comisión de red máxima',
    total: 'Total',
    notCharged: 'No cobrado',
    recipient: 'Para',
    sender: 'De',
    method: 'Vía de pago',
    reference: 'Concepto',
    charges: 'Gastos de otros bancos',
    chargeOptions: {
      OUR: 'Los pagas tú (OUR)',
      SHA: 'Los paga el destinatario (SHA)',
    },
    uetr: 'Referencia SWIFT (UETR)',
    txHash: 'Hash de la transacción',
    payoutTxHash: 'Hash del abono',
    id: 'ID de la transacción',
    openExplorer: 'Ver en el explorador de {{network}}',
    related: {
      credit: {
        title: 'Ver el dinero devuelto',
        hint: 'Los bancos pueden descontar sus gastos de una devolución',
      },
      original: {
        title: 'Ver el pago original',
        hint: 'Este dinero es su devolución',
      },
    },
    proof: 'Comprobante de pago',
  },
};

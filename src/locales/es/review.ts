import type { Translations } from '../en';

export const review: Translations['review'] = {
  title: {
    payment: 'Revisar pago',
    conversion: 'Revisar conversión',
    onchain_send: 'Revisar envío',
    vault_deposit: 'Revisar depósito',
    vault_withdraw: 'Revisar retiro',
  },
  receives: {
    payment: '{{name}} recibe',
    conversion: 'Recibes',
    onchain_send: 'Esta dirección recibe',
    vault_deposit: 'Depositas',
    vault_withdraw: 'Retiras',
  },
  from: 'Desde',
  rate: 'Tipo de cambio',
  midRate: 'Cambio medio',
  fee: 'Comisión',
  noFee: 'Sin comisión',
  networkFee: 'Comisión de red',
  upTo: 'Hasta {{amount}}',
  totalCost: 'Costo total',
  totalCostWithRate: 'Costo total (comisiones y cambio)',
  costUnavailable: 'Precio no disponible',
  arrives: 'Llega',
  total: 'Pagas',
  remainingLimit: 'Después te quedarán {{amount}} del límite de hoy.',
  networkWarning:
    'Revisa la dirección completa y que el destinatario use {{network}}. Este envío no se puede revertir.',
  payeeCheck: {
    match:
      'El banco del destinatario confirma que el nombre coincide con esta cuenta.',
    close_match: {
      title: 'El nombre es algo distinto',
      message:
        'El banco tiene esta cuenta a nombre de «{{name}}». Comprueba que es a quien quieres pagar.',
    },
    no_match: {
      title: 'El nombre no coincide con esta cuenta',
      message:
        'El dinero podría llegar a otra persona y quizá no lo recuperes. Confirma los datos con tu proveedor en un número que ya conozcas.',
    },
    not_possible: {
      title: 'No pudimos comprobar el nombre',
      message:
        'El banco del destinatario no lo confirmó. Revisa el IBAN antes de pagar.',
    },
  },
  duplicate: {
    title: 'Puede que ya lo hayas pagado',
    message:
      'Un pago del {{date}} tiene el mismo proveedor, importe y concepto.',
    view: 'Ver ese pago',
  },
  expiresIn: 'La cotización vence en',
  expired: 'Cotización vencida',
  refresh: 'Actualizar',
  expirySheet: {
    title: 'Esta cotización venció',
    message:
      'No se envió nada. Pide una nueva cotización y revisa los importes antes de confirmar.',
    confirm: 'Nueva cotización',
  },
  prompt: 'Confirmar {{amount}}',
};

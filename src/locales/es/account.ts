import type { Translations } from '../en';

export const account: Translations['account'] = {
  title: 'Cuenta',
  fiatTitle: 'Cuenta en {{currency}}',
  fiatTitles: {
    AUD: 'Cuenta en AUD',
    CAD: 'Cuenta en CAD',
    CHF: 'Cuenta en francos suizos',
    CNY: 'Cuenta en yuanes',
    EUR: 'Cuenta en euros',
    GBP: 'Cuenta en libras',
    HKD: 'Cuenta en HKD',
    JPY: 'Cuenta en yenes',
    USD: 'Cuenta en dólares',
  },
  balance: 'Saldo disponible',
  hideBalances: 'Ocultar saldos',
  showBalances: 'Mostrar saldos',
  priceMissing: 'Precio no disponible',
  priceStale: 'Precio antiguo',
  status: { frozen: 'Bloqueada', closed: 'Cerrada' },
  statusNotice: {
    frozen: {
      title: 'Esta cuenta está bloqueada',
      message:
        'No puedes enviar ni convertir dinero desde ella. Contacta con el equipo que te invitó.',
    },
    closed: {
      title: 'Esta cuenta está cerrada',
      message:
        'No puede enviar ni recibir dinero. Sus movimientos y extractos siguen disponibles.',
    },
  },
  missing: {
    title: 'Esta cuenta ya no está disponible',
    hint: 'Sus movimientos anteriores están en Actividad.',
  },
  actions: {
    receive: 'Recibir',
    pay: 'Pagar',
    send: 'Enviar',
    convert: 'Convertir',
    statement: 'Extracto',
  },
  bankDetails: {
    title: 'Datos bancarios',
    holderName: 'Titular',
    iban: 'IBAN',
    bic: 'BIC',
    accountNumber: 'Número de cuenta',
    swift: 'Código SWIFT',
    currency: 'Moneda',
    incomingRails: 'Recibe por',
    outgoingRails: 'Envía por',
    noRails: 'No habilitado',
    share: 'Compartir',
    confirmation: 'Certificado de titularidad',
  },
  walletAddress: 'Dirección de billetera',
  verificationBanner: {
    none: {
      title: 'Verifica tu identidad',
      message:
        'Son solo unos minutos. Después podrás recibir, pagar y convertir.',
      action: 'Verificar ahora',
    },
    pending: {
      title: 'Verificación en curso',
      message: 'Podrás pagar y convertir en cuanto revisemos tus datos.',
      action: 'Ver estado',
    },
    rejected: {
      title: 'Verificación no aprobada',
      message: 'Consulta el motivo y vuelve a enviar tus datos.',
      action: 'Ver motivo',
    },
  },
  securityHold: {
    title: 'Restricción de seguridad hasta el {{time}}',
    message:
      'Tras usar un dispositivo nuevo o restablecer la contraseña, tus cuentas no pueden pagar a proveedores ni billeteras que se hayan añadido o editado desde entonces. Los demás pagos funcionan como siempre.',
  },
};

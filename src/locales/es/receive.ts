import type { Translations } from '../en';

export const receive: Translations['receive'] = {
  title: 'Recibir',
  method: 'Recibir por',
  methods: { bank: 'Transferencia', wallet: 'Billetera' },
  empty: {
    title: 'Tus cuentas aparecerán cuando se habiliten',
    hint: 'Entonces podrás compartir sus datos con quien te pague.',
  },
  bank: {
    epcCodeLabel: 'Código QR para una transferencia SEPA a esta cuenta',
    epcCodeHint:
      'Una app bancaria puede escanearlo para completar la transferencia.',
    textCodeLabel: 'Código QR con los datos de la cuenta',
    textCodeHint: 'Al escanearlo se ven los datos de abajo.',
    swiftNotice:
      'Recibe {{currency}} de tus propias cuentas o de remitentes aprobados para ti. Las demás transferencias SWIFT se devuelven al remitente.',
  },
  wallet: {
    codeLabel: 'Código QR con la dirección de la billetera',
    warningTitle: 'Usa solo la red {{network}}',
    warning:
      'Aquí se admite: {{symbols}}. Otros activos, o lo que se envíe por una red no admitida, pueden perderse para siempre.',
    noNetworks: 'Ahora no hay ninguna red disponible. Inténtalo más tarde.',
    share: 'Compartir dirección',
    shareText:
      'Dirección de billetera: {{address}}\nRed: solo {{network}}\nActivos: {{symbols}}',
    watchOnlyTitle: 'Este teléfono no puede enviar desde esta dirección',
    watchOnly: 'Recibe en ella solo si tienes su frase de recuperación.',
    missingTitle: 'Sin billetera conectada',
    missingHint: 'Crea o importa una billetera para tener una dirección.',
    setUp: 'Configurar billetera',
  },
};

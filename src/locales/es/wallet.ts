import type { Translations } from '../en';

export const wallet: Translations['wallet'] = {
  title: 'Billetera',
  totalValue: 'Valor de la billetera',
  valueUnavailable: 'Precio no disponible',
  balancesAsOf: 'Saldos actualizados: {{time}}',
  balancesPending: 'Consultando los saldos en las redes…',
  watchOnlyBadge: 'Solo lectura',
  details: 'Detalles',
  address: 'Dirección de billetera',
  sendAction: 'Enviar',
  receiveAction: 'Recibir',
  noAssets: {
    title: 'Aún no hay nada',
    hint: 'Comparte tu dirección para recibir stablecoins. También necesitarás un poco de ETH para las comisiones de red.',
  },
  disclaimer:
    'Los activos digitales son volátiles. No son depósitos bancarios ni están asegurados.',
  signingBlocker: {
    loading: 'Comprobando tu billetera…',
    missing: 'Primero crea o conecta una billetera.',
    watchOnly:
      'Esta billetera es de solo lectura. Escribe su frase de recuperación para usarla.',
    keyMissing:
      'Este teléfono no tiene la clave de tu billetera. Restáurala con tu frase de recuperación.',
    unproven: 'Vuelve a conectar tu billetera para usarla en este teléfono.',
  },
  accessAction: {
    missing: 'Configurar billetera',
    watchOnly: 'Escribir la frase',
    keyMissing: 'Restaurar billetera',
    unproven: 'Reconectar billetera',
  },
  setup: {
    title: 'Sin billetera conectada',
    hint: 'Guarda stablecoins y paga a proveedores desde una billetera que solo tú controlas.',
    create: 'Crear billetera',
    import: 'Importar billetera',
    importHint: 'Usa su frase de recuperación',
    watch: 'Seguir una dirección',
    watchHint: 'Consulta saldos sin enviar',
    reconnect: 'Usar la billetera guardada',
  },
  connected: 'Billetera conectada',
  connecting: 'Protegiendo tu billetera. Tardará unos segundos.',
  create: {
    title: 'Crear billetera',
    introTitle: 'Solo tú tienes la clave',
    introHint:
      'Ahora verás 12 palabras: tu frase de recuperación. Ten a mano papel y lápiz.',
    phraseTitle: 'Anota estas palabras',
    phraseHint: 'Respeta el orden y guarda el papel en un lugar seguro.',
    phraseSaved: 'Ya las anoté',
    checkTitle: 'Comprueba tu copia',
    checkHint: 'Elige estas tres palabras según tu papel.',
    wordQuestion: 'Palabra {{position}}',
    checkIncomplete: 'Elige las tres palabras.',
    checkFailed:
      'No coincide con tu frase de recuperación. Vuelve atrás y compárala con tu papel.',
    submit: 'Crear billetera',
  },
  phrase: {
    title: 'Frase de recuperación',
    word: 'Palabra {{position}}: {{word}}',
    reveal: 'Mostrar la frase',
    hide: 'Ocultar la frase',
    prompt: 'Mostrar tu frase de recuperación',
    warning:
      'Quien tenga estas palabras puede llevarse todo lo que hay en esta billetera. Portolan nunca te las pedirá.',
    backup: {
      title: 'Es tu único respaldo',
      text: 'Si pierdes este teléfono y la frase, nadie podrá recuperar tus fondos, ni siquiera Portolan.',
    },
    secrecy: {
      title: 'No la compartas nunca',
      text: 'Quien la tenga puede llevarse tus fondos. Nunca te la pediremos.',
    },
    privacy: {
      title: 'Cuida quién ve tu pantalla',
      text: 'Las capturas de pantalla se bloquean mientras se ven las palabras.',
    },
  },
  import: {
    title: 'Importar billetera',
    restoreTitle: 'Restaurar billetera',
    restoreHint:
      'Para restaurar {{address}}, escribe su frase de recuperación.',
    phraseHint: 'Suelen ser 12 o 24 palabras, en orden.',
    wordCount: { one: '1 palabra', other: '{{count}} palabras' },
    privacy:
      'Tu frase se guarda solo en este teléfono. Nunca se envía a Portolan.',
    submit: 'Importar billetera',
    restore: 'Restaurar',
    errors: {
      wordCount:
        'Una frase de recuperación tiene 12 o 24 palabras. Escribiste {{wordCount}}.',
      unknownWord:
        'La palabra {{position}} no es válida en una frase de recuperación. Revisa cómo está escrita.',
      checksum:
        'Estas palabras no forman una frase de recuperación. Revisa cada una y su orden.',
    },
  },
  watch: {
    title: 'Seguir una dirección',
    notice:
      'Verás los saldos y la actividad de esta dirección. Para enviar desde ella, necesitarás su frase de recuperación.',
    submit: 'Seguir dirección',
  },
  scan: { action: 'Escanear', title: 'Escanear código QR' },
  send: {
    title: 'Enviar',
    recipient: 'Dirección de destino',
    asset: 'Activo',
    amount: 'Importe',
    available: 'Disponible: {{amount}}',
    exceedsBalance: 'Solo tienes {{amount}}.',
    feeDeducted: 'La comisión de red se descuenta de este importe.',
    networkWarning:
      'Comprueba que el destinatario acepta {{asset}}. Un envío no se puede revertir.',
    requestApplied: 'Datos tomados de la solicitud de pago',
    empty: {
      title: 'Aún no hay nada que enviar',
      hint: 'Primero recibe stablecoins en tu billetera.',
    },
    review: 'Revisar',
  },
  stored: {
    link: 'Frase de recuperación',
    title: 'Billeteras guardadas',
    hint: 'Tu billetera es tuya aunque no tengas cuenta en Portolan. Su frase de recuperación la abre en cualquier app compatible.',
  },
  remove: {
    action: 'Quitar billetera',
    title: '¿Quitar esta billetera?',
    keyWarning:
      'Esto borra la clave de la billetera de este teléfono. Sin tu frase de recuperación, perderás para siempre todo lo que hay en ella y en sus bóvedas.',
    watchOnlyWarning:
      'Portolan dejará de mostrar esta billetera. Sus fondos se quedan donde están.',
    consent: 'Tengo anotada mi frase de recuperación',
    confirm: 'Quitar',
    prompt: 'Quitar tu billetera',
    done: 'Se quitó la billetera',
  },
  steps: {
    title: 'Pasos de la billetera',
    label: 'Paso {{stepNumber}}: {{action}}, {{status}}',
    actions: {
      transfer: 'Enviar {{symbol}}',
      reset_approval: 'Anular la autorización anterior de {{symbol}}',
      approve: 'Autorizar el importe exacto de {{symbol}}',
      deposit: 'Depositar en la bóveda',
      withdraw: 'Retirar de la bóveda',
      redeem: 'Retirar de la bóveda',
    },
    statuses: {
      unsigned: 'Sin firmar',
      pending: 'Confirmando',
      succeeded: 'Confirmado',
      failed: 'Fallido',
    },
    deadline:
      'Firma a tiempo para mantener tu tipo de cambio (límite: {{time}}). Después se cancela.',
    sign: 'Firmar ahora',
    signPrompt: 'Firma con tu billetera',
    cancel: 'Cancelar transacción',
    cancelTitle: '¿Cancelar esta transacción?',
    cancelMessage:
      'El importe se queda en tu billetera. Las comisiones de red de los pasos ya firmados no se reembolsan.',
    cancelConfirm: 'Sí, cancelarla',
    cancelDismiss: 'Mantenerla',
    delayed:
      'La red está tardando más de lo habitual. Una comisión mayor puede acelerar la transacción.',
    replace: 'Acelerar',
    replaceTitle: '¿Acelerar esta transacción?',
    replaceMessage:
      'Se vuelve a enviar con una comisión de red mayor. Solo una de las dos puede completarse, así que no pagarás dos veces.',
    replaceFee: 'Nueva comisión de red máxima',
    replaceConfirm: 'Firmar y acelerar',
  },
};

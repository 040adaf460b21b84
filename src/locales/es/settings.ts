import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  groups: {
    account: 'Cuenta',
    display: 'Visualización',
    security: 'Seguridad',
  },
  displayCurrency: 'Moneda principal',
  systemDefault: 'Automático',
  appearance: { title: 'Tema', light: 'Claro', dark: 'Oscuro' },
  language: { title: 'Idioma', nativeName: 'Español' },
  biometrics: {
    title: 'Biometría',
    hint: 'Bloquea la app al abrirla y tras un minuto fuera de ella.',
    unavailable:
      'Añade primero tu rostro o huella en los ajustes del teléfono.',
  },
  version: 'Portolan {{version}}',
  signOut: {
    title: '¿Cerrar sesión en Portolan?',
    message:
      'Los saldos y movimientos guardados se borran de este teléfono. Si tiene la clave de una billetera, la clave se conserva.',
    confirm: 'Sí, cerrar sesión',
  },
  profile: {
    title: 'Perfil',
    timeZone: 'Zona horaria',
    memberSince: 'Miembro desde',
    timeZoneHint: 'Los extractos y los límites diarios usan esta zona horaria.',
    changeHint:
      'Para cambiar tu correo o tus datos verificados, contacta con el equipo que te invitó.',
  },
  capabilities: {
    rails: { ONCHAIN: 'Billetera y bóvedas', RAMP: 'Conversiones cripto' },
    bankRail: 'Transferencias {{rail}}',
    directions: {
      in: 'Solo recibir',
      out: 'Solo enviar',
      both: 'Enviar y recibir',
    },
    businessOnly: 'Solo las cuentas de empresa pueden enviar.',
    legacy: 'Anterior',
    legacyHint:
      'Conservas la cobertura de tu cuenta anterior. Funciona como siempre.',
    perTransactionLimit: 'Límite por pago',
    dailyLimit: 'Límite diario',
    remainingDailyLimit: 'Disponible hoy',
    corridors: 'Países a los que puedes pagar',
    changeHint:
      'Para cambiar un límite o añadir una moneda, contacta con el equipo que te invitó.',
    emptyTitle: 'Aún no hay nada habilitado',
    emptyHint:
      'Tus monedas y límites aparecerán aquí cuando los habilite el equipo que te invitó.',
  },
  devices: {
    title: 'Dispositivos',
    unnamed: 'Dispositivo desconocido',
    current: 'Este dispositivo',
    lastActive: 'Activo {{time}}',
    firstSignIn: 'Primer acceso: {{date}}',
    unconfirmed: 'Sin confirmar',
    hint: '¿No reconoces un dispositivo? Cierra su sesión y luego cambia tu contraseña.',
    confirmHint:
      'Este dispositivo no podrá mover dinero hasta que lo confirmes con un código enviado por correo.',
    showMore: 'Ver más dispositivos',
    signOutTitle: '¿Cerrar sesión en {{name}}?',
    signOutMessage:
      'Perderá el acceso de inmediato. Para volver a mover dinero desde él, necesitarás un código enviado por correo.',
    signOutConfirm: 'Cerrar su sesión',
    signedOut: 'Sesión cerrada en {{name}}.',
  },
  password: {
    change: 'Cambiar contraseña',
    set: 'Crear contraseña',
    current: 'Contraseña actual',
    submit: 'Guardar contraseña',
    hint: 'Se cerrará la sesión en tus otros dispositivos.',
    saved: 'Contraseña guardada. Se cerró la sesión en tus otros dispositivos.',
  },
  deletion: {
    title: 'Eliminar mis datos',
    requested: 'Solicitado el {{date}}',
    requestedHint:
      'Te enviaremos un correo cuando se eliminen tus datos. Hasta entonces puedes retirar la solicitud.',
    topics: {
      conditions: {
        title: 'Primero saca tu dinero',
        text: 'Eliminamos tus datos cuando tus cuentas estén vacías y no haya envíos en curso.',
      },
      erased: {
        title: 'Qué eliminamos',
        text: 'Tu acceso, tus datos de identidad, la foto de tu documento, tus proveedores y tus extractos. Tus cuentas se cierran, así que descarga los extractos que necesites.',
      },
      retained: {
        title: 'Qué conservamos',
        text: 'Los registros financieros de tus cuentas y movimientos.',
      },
      wallet: {
        title: 'Tu billetera sigue siendo tuya',
        text: 'Su frase de recuperación la abre en cualquier app compatible. Asegúrate de tenerla anotada.',
      },
    },
    request: 'Solicitar eliminación',
    confirmTitle: '¿Solicitar la eliminación?',
    confirmMessage:
      'Cuando se eliminen tus datos, no podrás volver a iniciar sesión y no podremos recuperarlos.',
    confirm: 'Enviar solicitud',
    withdraw: 'Retirar solicitud',
  },
};

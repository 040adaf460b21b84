import type { Translations } from '../en';

export const auth: Translations['auth'] = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Usa al menos {{count}} caracteres.',
  useOtp: 'Usar un código',
  usePassword: 'Usar una contraseña',
  signOut: 'Cerrar sesión',
  userTypes: { business: 'Empresa', individual: 'Particular' },
  welcome: {
    tagline: 'Tus cuentas y tu billetera, en un solo lugar',
    invitationCode: 'Código de invitación',
    alreadyMember: '¿Ya tienes cuenta?',
    sessionExpired:
      'Se cerró la sesión en este dispositivo. Vuelve a iniciarla para continuar.',
  },
  signUp: {
    title: 'Crea tu cuenta',
    accountType: 'Tipo de cuenta',
    submit: 'Crear cuenta',
  },
  signIn: {
    title: 'Hola de nuevo',
    submit: 'Iniciar sesión',
    forgotPassword: '¿Olvidaste tu contraseña?',
  },
  reset: {
    title: 'Restablece tu contraseña',
    hint: 'Elige una nueva y confírmala con un código que te enviaremos por correo.',
    consequences:
      'Se cerrará la sesión en tus otros dispositivos. Durante 24 horas no podrás pagar desde tus cuentas a destinatarios nuevos o editados.',
  },
  otp: {
    title: 'Revisa tu correo',
    sent: 'Enviamos un código de seis dígitos a {{email}}.',
    sentIfMember:
      'Si {{email}} tiene una cuenta de Portolan, recibirá un código de seis dígitos.',
    label: 'Código de un solo uso',
    request: 'Enviarme un código',
    submit: 'Confirmar código',
    resend: 'Enviar otro código',
    resent: 'Enviamos un código nuevo. Los anteriores ya no sirven.',
    incomplete: 'Escribe los seis dígitos.',
    wrong: 'El código es incorrecto o venció. Revísalo o pide uno nuevo.',
  },
  device: {
    title: 'Confirma este dispositivo',
    hint: 'Para mover dinero o modificar tu cuenta desde este teléfono, escribe el código que enviamos a {{email}}.',
  },
  biometrics: {
    title: '¿Proteger Portolan con biometría?',
    hint: 'Desbloquea la app con tu rostro o huella al abrirla y tras un minuto fuera de ella.',
    enable: 'Activar biometría',
    skip: 'Ahora no',
    prompt: 'Confirma que eres tú',
  },
  lock: {
    title: 'Portolan está bloqueado',
    hint: 'Usa tu rostro, tu huella o el código del teléfono.',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Portolan',
  },
};

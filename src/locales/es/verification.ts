import type { Translations } from '../en';

export const verification: Translations['verification'] = {
  title: 'Verificación',
  steps: {
    email: {
      title: 'Confirma tu correo',
      hint: 'Escribe el código de seis dígitos que enviamos a {{email}}.',
    },
    person: {
      title: 'Sobre ti',
      hint: 'Escribe tus datos tal como figuran en tu documento de identidad.',
    },
    company: {
      title: 'Tu empresa',
      hint: 'Tus cuentas estarán a este nombre.',
    },
    homeAddress: {
      title: 'Dónde vives',
      hint: 'Los bancos necesitan esta dirección para tus transferencias.',
    },
    companyAddress: {
      title: 'Dirección de la empresa',
      hint: 'Los bancos necesitan esta dirección para tus transferencias.',
    },
    photo: {
      title: 'Una foto de tu documento',
      hint: 'Usa tu pasaporte o documento de identidad. Muestra las cuatro esquinas y evita los reflejos.',
    },
  },
  fields: {
    legalName: 'Nombre completo',
    dateOfBirth: 'Fecha de nacimiento',
    companyName: 'Razón social',
    registrationNumber: 'Número de registro',
    country: 'País',
    city: 'Ciudad',
    addressLine: 'Calle y número',
  },
  photo: {
    preview: 'Foto de tu documento',
    take: 'Tomar foto',
    retake: 'Repetir foto',
    choose: 'Elegir de la galería',
    required: 'Añade una foto de tu documento.',
    cameraDenied:
      'Permite el acceso a la cámara en los ajustes del teléfono o elige una foto de tu galería.',
  },
  emailHelp:
    '¿No llegó el correo? Mira en la carpeta de spam. Si la dirección es incorrecta, pide al equipo que te invitó que la corrija.',
  privacy: 'Enviamos estos datos y la foto a nuestro socio de verificación.',
  submit: 'Enviar para verificar',
  resubmit: 'Volver a enviar',
  goHome: 'Ir a Inicio',
  status: {
    none: 'Sin verificar',
    pending: 'En revisión',
    verified: 'Verificada',
    rejected: 'No aprobada',
  },
  result: {
    pending: {
      title: 'Estamos revisando tus datos',
      hint: 'Mientras tanto puedes explorar la app. Podrás pagar y convertir tras la verificación.',
    },
    verified: {
      title: 'Identidad verificada',
      hint: 'Tus cuentas aparecerán en Inicio en cuanto se habiliten.',
    },
    rejected: {
      title: 'No pudimos verificarte',
      hint: 'Corrige el problema de abajo y vuelve a enviar tus datos.',
    },
  },
  reasons: {
    unknown: 'No se pudieron confirmar los datos que enviaste.',
    document_unreadable: 'No se pudo leer la foto de tu documento.',
    document_expired: 'Tu documento está vencido.',
    name_mismatch: 'El nombre que escribiste no coincide con tu documento.',
  },
};

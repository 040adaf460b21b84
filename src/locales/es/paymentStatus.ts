import type { Translations } from '../en';

export const paymentStatus: Translations['paymentStatus'] = {
  title: {
    draft: 'Preparando',
    awaiting_signature: 'Esperando tu firma',
    submitted: 'En camino',
    processing: 'En camino',
    completed: 'Ya llegó',
    failed: 'No se pudo completar',
    returned: 'Se devolvió',
    cancelled: 'No se envió nada',
  },
  inTransitHint: 'Puedes salir de esta pantalla y seguirlo en Actividad.',
  subject: {
    recipient: 'Para {{name}}',
    conversion: 'Conversión a',
    vault_deposit: 'Depósito en bóveda',
    vault_withdraw: 'Retiro de bóveda',
  },
  details: 'Detalles',
  recovery: {
    title: 'Comprobando tu último envío',
    message:
      'No recibimos respuesta tras tu confirmación, así que puede haberse realizado. No lo repitas: te mostraremos el resultado en cuanto conectemos con Portolan.',
    later: 'Comprobar más tarde',
    rejectedTitle: 'Tu último envío no se realizó',
  },
};

import type { Translations } from '../en';

export const menu: Translations['menu'] = {
  userType: { individual: 'Particular', business: 'Empresa' },
  groups: { money: 'Dinero', account: 'Cuenta' },
  profile: 'Tu perfil',
  suppliers: 'Proveedores',
  wallet: 'Billetera',
  vaults: 'Bóvedas',
  statements: 'Extractos',
  settings: 'Ajustes',
  capabilities: 'Límites y cobertura',
  quickActions: {
    title: 'Acciones rápidas',
    pay: {
      title: 'Pagar a un proveedor',
      hint: 'Ve cada comisión antes de confirmar',
    },
    receive: { title: 'Recibir', hint: 'Comparte tus datos o un código QR' },
    convert: { title: 'Convertir', hint: 'Mueve dinero entre tus saldos' },
    send: {
      title: 'Enviar desde la billetera',
      hint: 'A una dirección de billetera',
    },
    addSupplier: {
      title: 'Añadir proveedor',
      hint: 'Guarda sus datos para la próxima vez',
    },
    emptyTitle: 'Aún no hay nada habilitado',
    emptyHint: 'Las acciones aparecerán aquí cuando se habiliten tus cuentas.',
  },
};

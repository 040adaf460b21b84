import type { Translations } from '../en';

export const suppliers: Translations['suppliers'] = {
  title: 'Proveedores',
  search: 'Buscar proveedores',
  add: 'Añadir',
  addTitle: 'Añadir proveedor',
  addFirst: 'Añadir un proveedor',
  import: 'Importar CSV',
  edit: 'Editar proveedor',
  emptyTitle: 'Aún no hay proveedores',
  emptyHint:
    'Guarda una vez sus datos bancarios o su dirección de billetera y págales en pocos pasos.',
  fields: {
    name: 'Nombre',
    nameHint: 'Tal como figura en su banco.',
    country: 'País',
    currency: 'Moneda',
    methods: 'Cómo cobra',
    method: 'Forma de pago habitual',
    accountType: 'Datos de la cuenta',
    iban: 'IBAN',
    accountNumber: 'Número de cuenta',
    swift: 'SWIFT/BIC',
    city: 'Ciudad',
    swiftHint: 'Se necesita para SWIFT, no para SEPA.',
    addressLine: 'Calle y número',
    address: 'Dirección de billetera',
    walletAsset: 'Stablecoin y red',
    walletAssetHint:
      'Pregunta a tu proveedor qué red usa. El dinero enviado por otra puede perderse.',
    noWalletAsset: 'Elige primero una moneda que tenga stablecoin.',
  },
  methods: { bank: 'Banco', crypto: 'Billetera', both: 'Ambos' },
  accountTypes: { iban: 'IBAN', accountNumber: 'Sin IBAN' },
  scannedHint:
    'Este IBAN es nuevo para ti. Si un proveedor dice que cambió sus datos bancarios, confírmalo antes por teléfono.',
  save: 'Guardar proveedor',
  saved: 'Se guardó {{name}}',
  similarAddress: {
    title: 'Se parece a una dirección guardada',
    message:
      'Empieza y termina como la dirección de {{name}}, pero es otra. Los estafadores crean direcciones parecidas para que las copies por error.',
    savedAddress: 'Dirección guardada',
    newAddress: 'Dirección nueva',
    confirm: 'Guardar de todos modos',
    cancel: 'Revisar la dirección',
  },
  deletion: {
    action: 'Eliminar proveedor',
    title: '¿Eliminar a {{name}}?',
    message: 'Los pagos que le hiciste seguirán en Actividad.',
    done: 'Se eliminó a {{name}}',
  },
};

import type { Translations } from '../en';

export const csvImport: Translations['csvImport'] = {
  chooseFile: 'Elegir archivo CSV',
  chooseAnotherFile: 'Importar otro archivo',
  shareTemplate: 'Compartir plantilla',
  row: 'Fila {{number}}',
  columns: {
    name: 'Nombre',
    country: 'País',
    city: 'Ciudad',
    currency: 'Moneda',
    amount: 'Importe',
    reference: 'Concepto',
    iban: 'IBAN',
    accountNumber: 'Número de cuenta',
    swift: 'SWIFT/BIC',
    address: 'Dirección de billetera',
    network: 'Red',
  },
  suppliers: {
    title: 'Importar proveedores',
    introTitle: 'Añade proveedores desde una hoja de cálculo',
    introHint:
      'Usa una fila por proveedor, con nombre, país, moneda y datos bancarios o dirección de billetera. Los que ya guardaste nunca se modifican.',
    created: {
      zero: 'Ningún proveedor añadido',
      one: '1 proveedor añadido',
      other: '{{count}} proveedores añadidos',
    },
    existing: {
      one: '1 ya estaba guardado.',
      other: '{{count}} ya estaban guardados.',
    },
    invalid: {
      one: 'Se omitió 1 fila. Corrígela en el archivo y vuelve a importarlo.',
      other:
        'Se omitieron {{count}} filas. Corrígelas en el archivo y vuelve a importarlo.',
    },
  },
};

import type { Translations } from '../en';

export const fieldErrors: Translations['fieldErrors'] = {
  invalid: 'Revisa este dato.',
  required: 'Completa este campo.',
  selection_required: 'Elige una opción.',
  consent_required: 'Marca esta casilla para continuar.',
  too_short: 'Es demasiado corto.',
  too_small: 'Escribe un importe mayor que cero.',
  too_long: 'Es demasiado largo.',
  max_length: 'Usa {{count}} caracteres como máximo.',
  invalid_amount: 'Escribe el importe en cifras.',
  ambiguous_amount:
    'Se puede leer de dos formas. Omite el separador de miles y usa «{{decimalSeparator}}» para los decimales.',
  amount_not_positive: 'Escribe un importe mayor que cero.',
  amount_too_large: 'El importe es demasiado alto.',
  too_many_decimals: 'El importe tiene demasiados decimales.',
  max_decimals: {
    zero: 'Escribe un importe sin decimales.',
    one: 'Usa 1 decimal como máximo.',
    other: 'Usa {{count}} decimales como máximo.',
  },
  iban_invalid: 'Este IBAN no es válido. Revisa que esté bien escrito.',
  bic_invalid: 'Escribe un código SWIFT/BIC válido de 8 u 11 caracteres.',
  email_invalid: 'Escribe un correo electrónico válido.',
  email_taken: 'Este correo ya tiene una cuenta. Inicia sesión.',
  password_incorrect: 'Esta no es tu contraseña actual.',
  date_range_invalid: 'Elige un periodo que ya haya empezado.',
  format_unsupported: 'Elige otro formato para esta cuenta.',
  date_invalid: 'Revisa esta fecha.',
  too_young: 'Debes tener al menos 18 años.',
  photo_invalid: 'No podemos leer esta foto. Toma o elige otra.',
  photo_too_large: 'Esta foto es demasiado grande. Toma o elige otra.',
  account_number_invalid: 'Escribe entre 4 y 34 letras o dígitos.',
  conflicts_with_iban: 'Indica un IBAN o un número de cuenta, no ambos.',
  country_invalid:
    'No reconocemos este país. Usa su código de dos letras, como ES.',
  currency_invalid: 'Elige una moneda de la lista.',
  time_zone_invalid:
    'No reconocemos la zona horaria de tu teléfono. Revisa sus ajustes de fecha y hora.',
  currency_unsupported: 'Esta moneda no se admite. Elige otra.',
  stablecoin_mismatch:
    'No hay una stablecoin para esta moneda. Elige otra moneda.',
  stablecoin_not_on_network:
    'Esta stablecoin no está disponible en esa red. Elige otra red.',
  amount_ambiguous:
    'Se puede leer de dos formas. Escríbelo con dos decimales, como 1234,00.',
  amount_negative:
    'Un pago no puede ser negativo. Escribe un importe mayor que cero.',
  amount_invalid: 'Escribe el importe en cifras.',
  amount_currency_mismatch:
    'El símbolo del importe no coincide con la moneda. Corrige uno de los dos.',
  scientific_notation:
    'Tu hoja de cálculo acortó este número y se perdieron dígitos. Escríbelo completo.',
  extra_cells:
    'Esta fila tiene más celdas que el encabezado. Busca un separador de más.',
  address_invalid:
    'Escribe una dirección de billetera: 0x seguido de 40 caracteres.',
  address_checksum:
    'Esta dirección tiene un error. Vuelve a copiar la que te dio el destinatario.',
  network_unsupported:
    'Esta dirección es de una red que Portolan no admite. Pide una de una red admitida.',
  address_is_contract:
    'Es el contrato de un token, no una billetera. Lo que envíes allí se perdería.',
  address_is_own: 'Es la dirección de tu propia billetera.',
  payment_uri_invalid:
    'No podemos leer esta solicitud de pago. Pide solo la dirección.',
  payment_uri_token_unsupported:
    'Esta solicitud es de un token que Portolan no admite. Pide pagar con otro.',
  differs_from_saved:
    'No coincide con el proveedor guardado. Si sus datos cambiaron de verdad, edita primero el proveedor.',
  supplier_unknown:
    'Ningún proveedor guardado tiene este nombre. Corrígelo o añade sus datos bancarios o su dirección de billetera.',
  supplier_ambiguous:
    'Varios proveedores guardados tienen este nombre. Añade la cuenta o la dirección de pago.',
  similar_address:
    'Se parece a la dirección de un proveedor guardado, pero es otra. Confírmala con él.',
};

import type { Translations } from '../en';

export const errors: Translations['errors'] = {
  unknown: 'Algo salió mal. Vuelve a intentarlo.',
  network_error:
    'No podemos conectar con Portolan. Revisa tu conexión y vuelve a intentarlo.',
  timeout:
    'Esto está tardando demasiado. Revisa tu conexión y vuelve a intentarlo.',
  server_error:
    'Portolan tiene problemas en este momento. Vuelve a intentarlo en breve.',
  not_found: 'No lo encontramos. Puede que se haya eliminado.',
  rate_limited: 'Demasiados intentos. Espera un momento y vuelve a intentarlo.',
  validation_failed: 'Hay datos por corregir. Revísalos y vuelve a intentarlo.',
  invitation_invalid: 'Invitación no válida',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  token_invalid: 'Se cerró la sesión en este dispositivo. Vuelve a iniciarla.',
  user_suspended:
    'El acceso a esta cuenta está suspendido. Contacta con el equipo que te invitó.',
  device_not_verified:
    'Para continuar, confirma este dispositivo con un código enviado por correo.',
  kyc_already_submitted: 'Ya tenemos tus datos.',
  request_entity_too_large:
    'Este archivo es demasiado grande. Elige uno más pequeño.',
  verification_required: 'Podrás hacerlo cuando se verifique tu identidad.',
  capability_missing:
    'Esto no está habilitado para tu cuenta. Elige otra opción o consulta al equipo que te invitó.',
  asset_disabled: 'Este activo no está disponible en tu país. Elige otro.',
  security_hold:
    'Por tu seguridad, hasta el {{endsAt}} no podrás pagar a destinatarios nuevos o editados.',
  account_missing: 'No tienes una cuenta abierta en esta moneda. Elige otra.',
  account_frozen:
    'Esta cuenta está bloqueada y no puede salir dinero de ella. Contacta con el equipo que te invitó.',
  insufficient_funds:
    'Te faltan {{missingAmount}} para cubrirlo, comisiones incluidas.',
  amount_too_small:
    'El importe es demasiado bajo tras las comisiones. Indica uno mayor.',
  limit_exceeded_per_transaction:
    'Esto supera tu límite de {{limit}} por pago.',
  limit_exceeded_daily:
    'Esto supera tu límite diario de {{limit}}. Hoy aún puedes enviar {{remaining}}.',
  quote_expired:
    'La cotización venció y no se movió dinero. Pide una nueva para volver a intentarlo.',
  quote_used: 'Ya confirmaste esta cotización. Búscala en Actividad.',
  supplier_changed:
    'Los datos de este proveedor acaban de cambiar. Vuelve atrás y revísalos.',
  price_unavailable:
    'No tenemos un tipo de cambio actual. Vuelve a intentarlo en breve.',
  partner_unavailable:
    'Nuestro socio de pagos no responde. Vuelve a intentarlo en breve.',
  partner_rejected:
    'Nuestro socio de pagos no puede hacer esta transferencia. Revisa los datos o elige otra opción.',
  status_conflict: 'Esto cambió mientras tanto. Revisa su estado.',
  csv_too_large:
    'Este archivo supera los {{maxMegabytes}} MB. Divídelo en archivos más pequeños.',
  csv_not_utf8:
    'No podemos leer este archivo. En tu hoja de cálculo, guárdalo como «CSV UTF-8».',
  csv_malformed:
    'La fila {{rowNumber}} tiene unas comillas mal colocadas. Corrígelas y vuelve a guardar el archivo.',
  csv_columns_missing:
    'El archivo necesita estas columnas: {{columns}}. La plantilla muestra el formato.',
  csv_column_duplicate:
    'El archivo tiene más de una columna «{{column}}». Deja solo una.',
  csv_empty:
    'Este archivo no tiene filas bajo el encabezado. Añade al menos una.',
  csv_too_many_rows:
    'Este archivo tiene más de {{maxRowCount}} filas. Divídelo en archivos más pequeños.',
  wallet_key_unavailable:
    'Este teléfono no puede leer la clave de tu billetera. Restáurala con tu frase de recuperación.',
  wallet_storage_failed:
    'Este teléfono no pudo guardar la billetera de forma segura. Vuelve a intentarlo.',
  wallet_phrase_mismatch:
    'Esta frase de recuperación es de otra billetera. Para cambiar de billetera, quita primero la actual.',
  wallet_review_mismatch:
    'Este envío no coincide con lo que revisaste, así que tu billetera no lo firmó. Cancélalo y empieza de nuevo.',
  wallet_domain_mismatch:
    'Tu billetera no pudo confirmar que esta solicitud viene de Portolan, así que no se conectó.',
  order_pending:
    'Nuestro socio aún no ha aceptado esta conversión. Vuelve a firmar en un momento.',
  batch_changed: 'Este lote cambió. Vuelve a revisarlo antes de confirmar.',
  max_debit_exceeded:
    'Los precios cambiaron: el total ahora es {{total}}, más que los {{maxDebit}} que confirmaste. Revisa los nuevos totales.',
  batch_row_paid: 'Esto ya se pagó y no se puede modificar.',
  wallet_missing: 'Primero crea o conecta una billetera.',
  wallet_watch_only:
    'Este teléfono aún no puede firmar con tu billetera. Abre Billetera para restaurarla.',
  wallet_exists: 'Ya tienes otra billetera. Quítala antes de añadir esta.',
  wallet_busy: 'Esta billetera tiene envíos en curso. Quítala cuando terminen.',
  wallet_proof_invalid:
    'No pudimos confirmar que esta billetera es tuya. Vuelve a intentarlo.',
  chain_unavailable:
    'No podemos conectar con esta red blockchain. Vuelve a intentarlo en breve.',
  simulation_failed:
    'La red rechazaría esta transacción. Revisa el destinatario y el importe.',
  signature_mismatch:
    'La firma no se aceptó y no se envió nada con ella. Vuelve a firmar.',
  tx_hash_used:
    'La firma no se aceptó y no se envió nada con ella. Vuelve a firmar.',
  nonce_conflict:
    'Otra transacción de esta billetera se adelantó. Vuelve a firmar.',
  replacement_underpriced:
    'Las comisiones de red cambiaron. Cierra esto y vuelve a elegir Acelerar.',
  not_replaceable: 'Ya no hace falta acelerar esta transacción.',
  funding_expired:
    'Se agotó el plazo para firmar y no se envió nada. Empieza de nuevo para obtener otro tipo de cambio.',
  risk_not_acknowledged:
    'Acepta los riesgos de esta bóveda antes de tu primer depósito.',
  vault_liquidity:
    'Esta bóveda no puede pagar tanto ahora. Retira menos o inténtalo más tarde.',
  vault_deposit_refused:
    'Esta bóveda no puede aceptar ese depósito ahora. Prueba con un importe menor o inténtalo más tarde.',
  too_many_statements:
    'Aún estamos preparando tus otros extractos. Vuelve a intentarlo en un momento.',
  statement_not_ready:
    'Este extracto aún no está listo. Vuelve a intentarlo en un momento.',
  proof_unavailable:
    'Solo hay comprobante de los pagos que están en camino o ya llegaron.',
  confirmation_unavailable:
    'El certificado de titularidad solo está disponible para cuentas activas.',
  insufficient_gas:
    'Te faltan {{missingAmount}} en esta red para cubrir la comisión de red.',
};

import type { Translations } from '../en';

export const vaults: Translations['vaults'] = {
  title: 'Bóvedas',
  detailTitle: 'Bóveda',
  positions: 'Tus posiciones',
  available: 'Bóvedas disponibles',
  empty: {
    title: 'Aún no hay bóvedas',
    hint: 'Aparecerán aquí cuando estén disponibles para tu cuenta.',
  },
  missing: {
    title: 'Esta bóveda no está disponible',
    hint: 'Vuelve atrás para ver las que puedes usar.',
  },
  variableApy: 'APY variable',
  apyUnknown: 'Nueva',
  apyPending: 'APY aún desconocido',
  apyStale: 'Sin actualizar',
  apyUpdated: 'Actualizado {{elapsed}}',
  apyStaleNotice:
    'Este APY tiene más de 24 horas. El rendimiento actual puede ser distinto.',
  riskNotice:
    'El rendimiento varía y no está garantizado. Existen riesgos de contrato inteligente, de liquidez y de mercado. Los activos digitales no son depósitos bancarios ni están asegurados.',
  vaultRisks: 'Sobre esta bóveda',
  contract: 'Contrato de la bóveda',
  position: {
    currentValue: 'Valor actual de tu posición',
    principal: 'Capital',
    earnings: 'Ganancias',
    loss: 'Pérdida',
  },
  projection: {
    title: 'Valor proyectado',
    amount: 'Si depositas',
    today: 'Hoy',
    months: { one: '1 mes', other: '{{count}} meses' },
    disclaimer: 'Es una estimación, no una garantía.',
    unavailable:
      'La proyección aparecerá cuando esta bóveda tenga suficiente historial.',
  },
  activity: { title: 'Movimientos', seeAll: 'Ver todos' },
  risks: {
    title: 'Antes de tu primer depósito',
    contract: {
      title: 'Riesgo de contrato inteligente',
      text: 'Un error en el código de la bóveda, o un ataque, puede hacerte perder todo tu depósito o una parte.',
    },
    liquidity: {
      title: 'Riesgo de liquidez',
      text: 'Si los fondos de la bóveda están en uso, quizá tengas que esperar para retirar.',
    },
    market: {
      title: 'Riesgo de mercado',
      text: 'El rendimiento puede bajar y el activo puede perder valor. Nada está asegurado.',
    },
    consent: 'Entiendo y acepto estos riesgos',
  },
  deposit: {
    action: 'Depositar',
    title: 'Depositar',
    amount: 'Importe del depósito',
    unavailable: 'Esta bóveda no acepta depósitos de tu cuenta.',
    noBalance: 'Tu billetera aún no tiene {{asset}}.',
    convert: 'Convertir a {{symbol}}',
    notice:
      'Tu billetera autoriza este importe exacto y luego lo deposita. Confirmas ambos pasos una sola vez.',
  },
  withdraw: {
    action: 'Retirar',
    title: 'Retirar',
    amount: 'Importe del retiro',
    all: 'Retirar todo',
    notice: 'El dinero vuelve a tu billetera como {{asset}}.',
  },
  review: 'Revisar',
};

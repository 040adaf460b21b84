import type { Translations } from '../en';

export const activity: Translations['activity'] = {
  search: 'Nombre o concepto',
  filterLabel: '{{name}}: {{value}}',
  period: {
    title: 'Periodo',
    allTime: 'Todo el historial',
    custom: 'Elegir fechas',
    range: '{{from}} – {{to}}',
    from: 'Desde',
    to: 'Hasta',
    apply: 'Ver movimientos',
    orderError: 'Elige una fecha igual o posterior a la de inicio.',
  },
  currency: { title: 'Moneda', all: 'Todas las monedas' },
  direction: {
    title: 'Tipo',
    all: 'Todos los tipos',
    in: 'Entradas',
    out: 'Salidas',
    internal: 'Entre tus saldos',
  },
  status: { title: 'Estado', all: 'Todos los estados', pending: 'En camino' },
  summary: {
    moneyIn: 'Entradas',
    moneyOut: 'Salidas',
    conversionCost: 'Costo de cambio',
    priceMissing: 'Sin precio',
    unavailable: 'No disponible',
  },
  empty: {
    title: 'Aún no hay actividad',
    hint: 'Aquí verás tus pagos, conversiones y dinero recibido.',
  },
  noMatches: {
    title: 'Ningún movimiento coincide',
    hint: 'Prueba otra búsqueda o usa menos filtros.',
    action: 'Borrar filtros',
  },
};

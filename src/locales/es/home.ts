import type { Translations } from '../en';

export const home: Translations['home'] = {
  totalValue: 'Valor total',
  period: 'Periodo del gráfico',
  periods: { '1W': '1S', '1M': '1M', '3M': '3M', '1Y': '1A', ALL: 'Todo' },
  periodNames: {
    '1W': 'Última semana',
    '1M': 'Último mes',
    '3M': 'Últimos 3 meses',
    '1Y': 'Último año',
    ALL: 'Todo el historial',
  },
  chartFailed: 'No se pudo cargar el gráfico.',
  chartUnavailable: 'No hay suficiente historial para este periodo.',
  priceMissing:
    'Algunos saldos no tienen precio ahora, así que el total no los incluye.',
  priceStale:
    'Algunos precios tienen más de una hora, así que el total es aproximado.',
  pending: {
    count: { one: '1 envío en camino', other: '{{count}} envíos en camino' },
    title: 'Dinero en camino',
    emptyTitle: 'Nada en camino',
    emptyHint: 'Los envíos terminados están en Actividad.',
  },
  accounts: {
    title: 'Cuentas',
    emptyTitle: 'Tus cuentas aparecerán cuando se habiliten',
    emptyHint:
      'Las abrimos a tu nombre tras la verificación, en las monedas disponibles para ti.',
  },
  wallet: {
    title: 'Billetera',
    open: 'Abrir billetera',
    missingTitle: 'Sin billetera conectada',
    missingHint: 'Crea o importa una para tener stablecoins',
    emptyTitle: 'Tu billetera está vacía',
    emptyHint: 'Muestra tu dirección para recibir activos',
  },
  vaults: {
    title: 'Bóvedas',
    open: 'Ver todas',
    apy: '{{apy}} APY variable',
    emptyTitle: 'Explorar bóvedas',
    emptyHint: 'Rendimiento variable en stablecoins, con riesgo',
  },
};

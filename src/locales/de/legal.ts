import type { Translations } from '../en';

export const legal: Translations['legal'] = {
  title: 'Rechtliche Hinweise',
  summary:
    'Portolan ist weder Bank noch Broker, Berater oder Zahlungsdienstleister. Fiat-Dienste erbringen externe Partner.',
  notices: {
    provider: {
      title: 'Portolan ist keine Bank',
      text: 'Portolan ist weder Bank noch Broker, Berater oder Zahlungsdienstleister. Konten, Überweisungen und andere Fiat-Dienste stellen externe Infrastrukturpartner bereit.',
    },
    digitalAssets: {
      title: 'Kryptowerte',
      text: 'Kryptowerte schwanken stark, ein Totalverlust ist möglich. Sie sind keine Einlagen und nicht versichert.',
    },
    custody: {
      title: 'Ihre Wallet gehört Ihnen',
      text: 'Ihre Schlüssel bleiben auf Ihrem Gerät, und Sie geben jede Wallet-Aktion selbst frei. Portolan kann weder eine verlorene Recovery-Phrase wiederherstellen noch eine Transaktion rückgängig machen.',
    },
    vaults: {
      title: 'Rendite von Vaults',
      text: 'Die Rendite ist variabel und nicht garantiert. Es bestehen Smart-Contract-, Liquiditäts- und Marktrisiken. Prognosen sind Schätzungen.',
    },
    advice: {
      title: 'Keine Beratung',
      text: 'Nichts in Portolan ist eine Finanz-, Rechts- oder Steuerberatung.',
    },
    availability: {
      title: 'Verfügbarkeit',
      text: 'Der Zugang ist nur auf Einladung möglich, eine Identitätsprüfung kann erforderlich sein. Funktionen, Währungen, Zahlungswege und Voraussetzungen hängen von Land, Kontostatus und Verfügbarkeit ab.',
    },
  },
};

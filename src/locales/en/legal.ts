export const legal = {
  title: 'Legal notices',
  summary:
    'Portolan is not a bank, broker, adviser or payment provider. Fiat services come from outside partners.',
  notices: {
    provider: {
      title: 'Portolan is not a bank',
      text: 'Portolan is not a bank, broker, adviser or payment provider. Accounts, transfers and other fiat services come from outside infrastructure partners.',
    },
    digitalAssets: {
      title: 'Digital assets',
      text: 'Digital assets are volatile, and you can lose all of their value. They are not deposits and are not insured.',
    },
    custody: {
      title: 'Your wallet is yours',
      text: 'Your keys stay on your phone, and you approve every wallet action. Portolan can’t restore a lost recovery phrase or reverse a transfer.',
    },
    vaults: {
      title: 'Vault yield',
      text: 'Yield is variable and not guaranteed. Smart contract, liquidity and market risks apply, and projections are estimates.',
    },
    advice: {
      title: 'No advice',
      text: 'Nothing in Portolan is financial, legal or tax advice.',
    },
    availability: {
      title: 'Availability',
      text: 'Access is by invitation only, and identity verification may be required. Features, currencies, rails and eligibility vary by country, account status and availability.',
    },
  },
};

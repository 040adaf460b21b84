export const convert = {
  title: 'Convert',
  from: 'From',
  to: 'To',
  swap: 'Swap currencies',
  sides: { amountIn: 'You convert', amountOut: 'You get' },
  estimatedOut: 'You get about',
  estimatedTotal: 'You pay about',
  emptyTitle: 'Nothing to convert yet',
  emptyHint:
    'You can convert once you have accounts in two currencies, or an account and a wallet.',
  walletHint: 'Set up your wallet on this phone to convert to and from crypto.',
  openWallet: 'Open wallet',
};

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { getApiUrl } from './src/config/apiUrl';
import { expoServices } from './src/services/device';
import { snackbar } from './src/services/device/snackbar';
import { createTransport } from './src/services/transport';
import { createWalletSigner } from './src/services/wallet/createWalletSigner';
import type { AppServices } from './src/types/services';

const services: AppServices = {
  ...expoServices,
  snackbar,
  walletSigner: createWalletSigner(expoServices),
  transport: createTransport(getApiUrl()),
};

registerRootComponent(() => createElement(App, { services }));

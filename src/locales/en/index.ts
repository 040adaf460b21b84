import { account } from './account';
import { batches } from './batches';
import { csvImport } from './csvImport';
import { transactions } from './transactions';
import { activity } from './activity';
import { home } from './home';
import { menu } from './menu';
import { receive } from './receive';
import { common } from './common';
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';
import { device } from './device';
import { auth } from './auth';
import { legal } from './legal';
import { convert } from './convert';
import { pay } from './pay';
import { paymentStatus } from './paymentStatus';
import { review } from './review';
import { settings } from './settings';
import { statements } from './statements';
import { suppliers } from './suppliers';
import { verification } from './verification';
import { vaults } from './vaults';
import { wallet } from './wallet';

export const en = {
  account,
  transactions,
  activity,
  home,
  menu,
  receive,
  common,
  errors,
  fieldErrors,
  device,
  auth,
  legal,
  verification,
  settings,
  convert,
  pay,
  paymentStatus,
  review,
  statements,
  suppliers,
  csvImport,
  batches,
  wallet,
  vaults,
};

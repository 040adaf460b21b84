import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { batches } from './batches';
import { common } from './common';
import { convert } from './convert';
import { csvImport } from './csvImport';
import { device } from './device';
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';
import { home } from './home';
import { legal } from './legal';
import { menu } from './menu';
import { pay } from './pay';
import { paymentStatus } from './paymentStatus';
import { receive } from './receive';
import { review } from './review';
import { settings } from './settings';
import { statements } from './statements';
import { suppliers } from './suppliers';
import { transactions } from './transactions';
import { vaults } from './vaults';
import { verification } from './verification';
import { wallet } from './wallet';

export const en = {
  account,
  activity,
  auth,
  batches,
  common,
  convert,
  csvImport,
  device,
  errors,
  fieldErrors,
  home,
  legal,
  menu,
  pay,
  paymentStatus,
  receive,
  review,
  settings,
  statements,
  suppliers,
  transactions,
  vaults,
  verification,
  wallet,
};

/** The shape that every language must have. */
export type Translations = typeof en;

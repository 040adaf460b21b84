import { common } from './common';
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';

export const en = {
  common,
  errors,
  fieldErrors,
};

import type { en } from '../en';
import type { Translation } from '../translation';
import { common } from './common';
import { errors } from './errors';

export const ja: Translation<typeof en> = {
  common,
  errors,
};

import type { en } from '../en';
import type { Translation } from '../translation';
import { campaign } from './campaign';
import { common } from './common';
import { create } from './create';
import { editing } from './editing';
import { errors } from './errors';
import { exporting } from './exporting';
import { gazetteer } from './gazetteer';
import { input } from './input';
import { legend } from './legend';
import { library } from './library';
import { planet } from './planet';
import { settings } from './settings';
import { terms } from './terms';
import { viewer } from './viewer';

export const ja: Translation<typeof en> = {
  campaign,
  common,
  create,
  editing,
  errors,
  gazetteer,
  input,
  legend,
  library,
  planet,
  settings,
  terms,
  viewer,
  exporting,
};

import type { Scenario } from '../scenario';
import { CAMPAIGN_SCENARIOS } from './campaign';
import { CREATE_SCENARIOS } from './create';
import { EDITING_SCENARIOS } from './editing';
import { FAULT_SCENARIOS } from './faults';
import { INPUT_SCENARIOS } from './input';
import { LIBRARY_SCENARIOS } from './library';
import { PLANET_SCENARIOS } from './planet';
import { SETTINGS_SCENARIOS } from './settings';
import { VIEWER_SCENARIOS } from './viewer';

export const SCENARIOS: Scenario[] = [
  ...LIBRARY_SCENARIOS,
  ...CREATE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...INPUT_SCENARIOS,
  ...VIEWER_SCENARIOS,
  ...EDITING_SCENARIOS,
  ...CAMPAIGN_SCENARIOS,
  ...PLANET_SCENARIOS,
  ...FAULT_SCENARIOS,
];

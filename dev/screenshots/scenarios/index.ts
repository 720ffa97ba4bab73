import type { Scenario } from '../scenario';
import { VIEWER_SCENARIOS } from './viewer';

export const SCENARIOS: Scenario[] = [...VIEWER_SCENARIOS];

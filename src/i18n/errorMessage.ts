import { getErrorCode } from '@model/errors';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MAP_COUNT } from '@model/limits';

import { i18n } from './i18n';

const BYTES_PER_GIGABYTE = 1e9;
const STATED_LIMITS = {
  maxMapCount: MAX_BACKUP_MAP_COUNT,
  maxGigabytes: MAX_BACKUP_BYTES / BYTES_PER_GIGABYTE,
};

/** What to tell the user about a thrown value, in the interface language. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error) ?? 'unknown'}`, STATED_LIMITS);
}

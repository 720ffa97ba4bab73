import { getErrorCode } from '@model/errors';

import { i18n } from './i18n';

/** What to tell the user about a thrown value, in the interface language. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error) ?? 'unknown'}`);
}

import type { TFunction } from 'i18next';
import { isRefusal, isRefusalCode } from '@kairan/contract';

/** Why something failed, in the user's language. */
export function reasonOf(t: TFunction, error: unknown): string {
  if (!isRefusal(error)) return t('common.unexpected');
  return isRefusalCode(error.code)
    ? t(`refusals.${error.code}`, { replace: error.details })
    : error.message;
}

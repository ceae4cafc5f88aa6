import { isRefusal, Refusal, type RefusalBody } from '@kairan/contract';

/** The inverse of `Refusal.from`, for a refusal that is persisted as JSON. */
export function serializeRefusal({ details, code, message }: Refusal): RefusalBody {
  return { ...details, code, message };
}

export function isPermanentRefusal(error: unknown): error is Refusal {
  return isRefusal(error) && !error.isPassing;
}

export function isTransientRefusal(refusal: RefusalBody | undefined): boolean {
  return refusal !== undefined && Refusal.from(refusal).isPassing;
}

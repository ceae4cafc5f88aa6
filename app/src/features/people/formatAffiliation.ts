import type { Person } from '@kairan/contract';
import { joinDetails } from '../../shared/joinDetails';

export function formatAffiliation({ department, municipalityName }: Person): string {
  return joinDetails(department, municipalityName);
}

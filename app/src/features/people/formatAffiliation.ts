import type { Person } from '@kairan/contract';

export function formatAffiliation({ department, municipalityName }: Person): string {
  return [department, municipalityName].filter(Boolean).join(' · ');
}

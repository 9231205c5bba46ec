import type { AgeBand } from './exercise';

const YOUNGEST_AGES: Record<AgeBand, number> = { '8-10': 8, '11-13': 11, '14-17': 14 };

export function getYoungestAge(ageBand: AgeBand): number {
  return YOUNGEST_AGES[ageBand];
}

export function meetsMinAge(ageBand: AgeBand, minAgeBand: AgeBand): boolean {
  return getYoungestAge(ageBand) >= getYoungestAge(minAgeBand);
}

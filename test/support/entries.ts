/** Builders of entries. `localTime` is an ISO instant whose date part is the day key. */
import type { Cigarette, Craving } from '../../src/domain/model';

export const NO_ENTRIES = { cigarettes: [], cravings: [], smokeFreeDays: [] };

let nextId = 1;

export function buildCigarette(localTime: string, fields: Partial<Cigarette> = {}): Cigarette {
  const smokedAt = Date.parse(localTime);
  return {
    id: `cigarette-${String(nextId++).padStart(6, '0')}`,
    smokedAt,
    dayKey: localTime.slice(0, 10),
    source: 'tap',
    triggerIds: [],
    createdAt: smokedAt,
    ...fields,
  };
}

export function buildCigarettes(count: number, localTime: string, fields?: Partial<Cigarette>) {
  return Array.from({ length: count }, () => buildCigarette(localTime, fields));
}

export function buildCraving(localTime: string, fields: Partial<Craving> = {}): Craving {
  return {
    id: `craving-${String(nextId++).padStart(6, '0')}`,
    startedAt: Date.parse(localTime),
    dayKey: localTime.slice(0, 10),
    durationSec: 120,
    outcome: 'resisted',
    cigaretteId: null,
    ...fields,
  };
}

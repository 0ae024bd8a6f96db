import { rankTriggers, type LabeledTrigger } from '../../src/domain/triggers';

/** Ranks one custom trigger per label, as `label share` lines. */
function rankLabels(countByLabel: Record<string, number>, taggedCount: number, archived = false) {
  const triggers = Object.keys(countByLabel).map((label): LabeledTrigger => ({
    id: label,
    label,
    customLabel: label,
    builtIn: false,
    archived,
    copingPlan: null,
  }));
  const counts = Object.entries(countByLabel).map(([triggerId, count]) => ({ triggerId, count }));
  return rankTriggers({ counts, taggedCount }, triggers, new Intl.Collator('fr').compare).map(
    ({ trigger, share }) => `${trigger.label} ${share}`,
  );
}

test('23 of 40 is 58%', () => {
  expect(rankLabels({ Café: 23 }, 40)).toEqual(['Café 58']);
});

test('the most frequent trigger is first, and shares may sum above 100', () => {
  expect(rankLabels({ Café: 3, Stress: 4 }, 4)).toEqual(['Stress 100', 'Café 75']);
});

test('ties sort by collation, not by code point', () => {
  expect(rankLabels({ Travail: 1, Énervement: 1 }, 2)).toEqual(['Énervement 50', 'Travail 50']);
});

test('an unused trigger is omitted', () => {
  expect(rankLabels({ Café: 0 }, 0)).toEqual([]);
});

test('an archived trigger keeps its rank', () => {
  expect(rankLabels({ Métro: 2 }, 2, true)).toEqual(['Métro 100']);
});

import { listDays } from '../../src/domain/calendar';
import type { Cigarette } from '../../src/domain/model';
import type { SqlDatabase } from '../../src/services/storage/SqlDatabase';
import type { AppState } from '../../src/store/createAppStore';
import {
  loadCalendarPage,
  loadInsightsOverview,
  loadMilestones,
  loadTriggerCountsNearTime,
} from '../../src/store/insightsQueries';
import { createTestStore } from '../support/createTestStore';
import { buildCigarettes } from '../support/entries';

async function loadView<Data>(
  cigarettes: Cigarette[],
  load: (database: SqlDatabase, state: AppState) => Promise<Data>,
): Promise<Data> {
  const { store, repository } = await createTestStore({
    profile: { startDate: '2026-03-01' },
    cigarettes,
  });
  return repository.runQuery((database) => load(database, store.getState()));
}

/** Ten cigarettes with coffee at 12:00 on each day. */
function buildDays(startDay: string, endDay: string, source: Cigarette['source'] = 'tap') {
  return listDays({ startDay, endDay }).flatMap((dayKey) =>
    buildCigarettes(10, `${dayKey}T12:00+01:00`, { source, triggerIds: ['coffee'] }),
  );
}

function loadNoonTriggers(database: SqlDatabase, state: AppState) {
  return loadTriggerCountsNearTime(database, state, Date.parse('2026-03-10T12:00+01:00'));
}

describe('with only backfilled days', () => {
  const cigarettes = buildDays('2026-03-04', '2026-03-09', 'backfilled');

  test('the week and the triggers count them, and the heatmap does not', async () => {
    expect(await loadView(cigarettes, loadInsightsOverview)).toMatchObject({
      weekComparison: { average: 10 },
      triggerCounts: { counts: [{ triggerId: 'coffee', count: 60 }] },
      heatmap: null,
    });
  });

  test('no trigger belongs to an hour', async () => {
    expect(await loadView(cigarettes, loadNoonTriggers)).toEqual({ counts: [], taggedCount: 0 });
  });

  test('the calendar counts them', async () => {
    const { totals } = await loadView(cigarettes, loadCalendarPage);

    expect(totals).toEqual({ withinQuota: 6, overQuota: 0, unlogged: 3 });
  });

  test('the milestones count them', async () => {
    expect(await loadView(cigarettes, loadMilestones)).toContainEqual(
      expect.objectContaining({ id: 'avoidedCount-200', progress: 60 }),
    );
  });
});

test('the heatmap covers the last 90 days and no earlier one', async () => {
  const inside = await loadView(buildDays('2025-12-11', '2025-12-15'), loadInsightsOverview);
  const oneDayOutside = await loadView(buildDays('2025-12-10', '2025-12-14'), loadInsightsOverview);

  expect(inside.heatmap?.peak).toEqual({ dayType: 'anyDay', startMinute: 720, endMinute: 840 });
  expect(oneDayOutside.heatmap).toBeNull();
});

test('the triggers of an hour come from the last 30 days', async () => {
  expect(await loadView(buildDays('2026-02-08', '2026-02-09'), loadNoonTriggers)).toEqual({
    counts: [{ triggerId: 'coffee', count: 10 }],
    taggedCount: 10,
  });
});

test('the calendar range includes an entry before the first plan', async () => {
  const { monthRange } = await loadView(buildDays('2024-11-20', '2024-11-20'), loadCalendarPage);

  expect(monthRange).toEqual({ startDay: '2024-11-01', endDay: '2026-03-01' });
});

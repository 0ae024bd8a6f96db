import { getActiveQuota } from '../../src/domain/quota';
import { syncWithDevice } from '../../src/store/lifecycleActions';
import { acceptPauseOffer } from '../../src/store/noticeActions';
import {
  endPause,
  moveLaterChangesToToday,
  savePlan,
  startPause,
} from '../../src/store/planActions';
import { createTestStore } from '../support/createTestStore';

const NEW_PLAN = { baselinePerDay: '15', weekCount: '4', targetPerDay: '0' };

/** Today is 10 March, day 42 of the default plan, with a quota of 5. */
async function createPlanStore() {
  const { store, ...services } = await createTestStore({ profile: { startDate: '2026-01-27' } });
  return {
    ...services,
    store,
    listQuotas: (...dayKeys: string[]) =>
      dayKeys.map((dayKey) => getActiveQuota(store.getState(), dayKey)),
    setToday: (dayKey: string) => {
      jest.setSystemTime(new Date(`${dayKey}T12:00Z`));
      return syncWithDevice(store);
    },
  };
}

describe('savePlan', () => {
  test('starting from 15 at quota 5 gives 15 today and keeps past quotas', async () => {
    const { store, listQuotas } = await createPlanStore();

    await savePlan(store, NEW_PLAN);

    expect(listQuotas('2026-01-27', '2026-03-09', '2026-03-10')).toEqual([20, 6, 15]);
  });

  test('unchanged values keep the plan and its running pause', async () => {
    const { store } = await createPlanStore();
    await startPause(store, 3);

    await savePlan(store, { baselinePerDay: '5', weekCount: '2', targetPerDay: '0' });

    expect(store.getState()).toMatchObject({
      plans: [{ id: 'first-plan', supersededAt: null }],
      pauses: [{ startDay: '2026-03-10', dayCount: 3 }],
    });
  });

  test('a second re-plan on one day replaces the plan of that day', async () => {
    const { store } = await createPlanStore();
    await savePlan(store, NEW_PLAN);

    await savePlan(store, { ...NEW_PLAN, baselinePerDay: '12' });

    expect(store.getState().plans).toMatchObject([
      { startDate: '2026-01-27', supersededAt: '2026-03-10' },
      { startDate: '2026-03-10', supersededAt: null, baselinePerDay: 12, lengthDays: 28 },
    ]);
  });

  test('a re-plan on the onboarding day leaves one plan', async () => {
    const { store } = await createTestStore();

    await savePlan(store, NEW_PLAN);

    expect(store.getState().plans).toMatchObject([{ startDate: '2026-03-10', baselinePerDay: 15 }]);
  });

  test('after a kept target, the prefilled values start a new plan', async () => {
    const profile = { startDate: '2025-12-01', targetPerDay: 5, isTargetKept: true };
    const { store } = await createTestStore({ profile });

    await savePlan(store, { baselinePerDay: '5', weekCount: '2', targetPerDay: '5' });

    expect(store.getState().plans[1]).toMatchObject({
      startDate: '2026-03-10',
      isTargetKept: false,
    });
  });

  test('a re-plan ends the running pause and keeps the quotas of its past days', async () => {
    const { store, listQuotas, setToday } = await createPlanStore();
    await startPause(store, 7);
    await setToday('2026-03-15');

    await savePlan(store, NEW_PLAN);

    expect(store.getState().pauses).toEqual([{ startDay: '2026-03-10', dayCount: 5 }]);
    expect(listQuotas('2026-03-14', '2026-03-15', '2026-03-17')).toEqual([5, 15, 14]);
  });

  test('a re-plan deletes a pause that started today', async () => {
    const { store } = await createPlanStore();
    await startPause(store, 7);

    await savePlan(store, NEW_PLAN);

    expect(store.getState().pauses).toEqual([]);
  });

  test.each(['2026-03-09', '2026-01-27', '2026-01-01'])(
    'with the clock set back to %s, a re-plan is refused and every plan is kept',
    async (dayKey) => {
      const { store, setToday, readStoredState } = await createPlanStore();
      await savePlan(store, NEW_PLAN);
      const storedState = await readStoredState();
      await setToday(dayKey);

      await expect(savePlan(store, NEW_PLAN)).rejects.toMatchObject({ code: 'clockSetBack' });

      expect(await readStoredState()).toEqual(storedState);
    },
  );

  test('a zone in which the latest plan starts tomorrow refuses a re-plan', async () => {
    const { store, device } = await createTestStore({ now: '2026-06-10T01:00+02:00' });
    device.timeZone = 'America/Toronto';
    await syncWithDevice(store);

    await expect(savePlan(store, NEW_PLAN)).rejects.toMatchObject({ code: 'clockSetBack' });
  });
});

describe('after a re-plan with the clock five years ahead', () => {
  async function createMisdatedStore() {
    const context = await createPlanStore();
    await context.setToday('2031-03-10');
    await savePlan(context.store, NEW_PLAN);
    await context.setToday('2026-03-10');
    return context;
  }

  test('confirming the date allows a re-plan and keeps past quotas', async () => {
    const { store, listQuotas } = await createMisdatedStore();
    await moveLaterChangesToToday(store);

    await savePlan(store, { ...NEW_PLAN, baselinePerDay: '9' });

    expect(listQuotas('2026-03-09', '2026-03-10', '2031-03-10')).toEqual([6, 9, 0]);
  });

  test('undoing the confirmation restores every row', async () => {
    const { store, readStoredState } = await createMisdatedStore();
    const expectedState = await readStoredState();
    const undo = await moveLaterChangesToToday(store);

    await undo();

    expect(await readStoredState()).toEqual(expectedState);
  });
});

describe('pauses', () => {
  test('a pause cannot start during another one', async () => {
    const { store, setToday } = await createPlanStore();
    await startPause(store, 3);
    await setToday('2026-03-12');

    await expect(startPause(store, 7)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('a pause can start on the day on which another one was ended', async () => {
    const { store, setToday } = await createPlanStore();
    await startPause(store, 7);
    await setToday('2026-03-12');
    await endPause(store);

    await startPause(store, 3);

    expect(store.getState().pauses).toEqual([
      { startDay: '2026-03-10', dayCount: 2 },
      { startDay: '2026-03-12', dayCount: 3 },
    ]);
  });

  test('a pause of a superseded plan cannot be ended with the clock set back', async () => {
    const { store, setToday } = await createPlanStore();
    await startPause(store, 3);
    await setToday('2026-03-20');
    await savePlan(store, NEW_PLAN);
    await setToday('2026-03-11');

    await expect(endPause(store)).rejects.toMatchObject({ code: 'clockSetBack' });
  });
});

test('accepting the pause offer during a pause stores no overlapping one', async () => {
  const { store } = await createTestStore({
    profile: { startDate: '2026-03-01' },
    seed: (database) => database.executeScript("INSERT INTO planPauses VALUES ('2026-03-09', 7)"),
  });

  await expect(acceptPauseOffer(store)).rejects.toMatchObject({ code: 'invalidInput' });
});

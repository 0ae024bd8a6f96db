/** Each operation acts on the app and does the same to the reference model. */
import { addDays, getTimestamp } from '../../src/domain/calendar';
import type { CommittedChange } from '../../src/store/commit';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { backfillDay, deleteDayEntry } from '../../src/store/historyActions';
import { launchApp, syncWithDevice } from '../../src/store/lifecycleActions';
import { backdateCigarette, logCigarette, updateCigarette } from '../../src/store/loggingActions';
import { moveLaterChangesToToday, savePlan } from '../../src/store/planActions';
import { savePack } from '../../src/store/savingsActions';
import { loadDayEntries } from '../../src/store/trackingQueries';
import type { TestServices } from '../support/createTestServices';
import type { ReferenceModel } from './ReferenceModel';

export interface Simulation {
  services: TestServices;
  store: AppStore;
  model: ReferenceModel;
  /** The Undo of the visible toast. */
  undo?: () => Promise<void>;
}

/** `input` is an arbitrary natural number from which the operation takes its values. */
type Operation = (simulation: Simulation, input: number) => Promise<void>;

const HOUR_MS = 3_600_000;
const TIME_ZONES = ['Europe/Paris', 'America/Toronto', 'Pacific/Kiritimati', 'Pacific/Honolulu'];

/** Call before the model changes. Returns the ids of the added cigarettes. */
function recordUndo(simulation: Simulation, { change, undo }: CommittedChange): string[] {
  const { cigarettes, smokeFreeDays } = simulation.model;
  simulation.undo = async () => {
    await undo();
    Object.assign(simulation.model, { cigarettes, smokeFreeDays });
  };
  return change.added?.cigarettes?.map(({ id }) => id) ?? [];
}

function pickTimedCigarette({ cigarettes }: ReferenceModel, input: number) {
  const timedCigarettes = cigarettes.filter(({ fixedDay }) => !fixedDay);
  return timedCigarettes[input % timedCigarettes.length];
}

function moveLatestRow<Row extends { startDay: string }>(rows: Row[], today: string): Row[] {
  const latestRow = rows.at(-1)!;
  return latestRow.startDay > today
    ? [...rows.filter(({ startDay }) => startDay < today), { ...latestRow, startDay: today }]
    : rows;
}

export const OPERATIONS: Record<string, Operation> = {
  async log(simulation) {
    const [id] = recordUndo(simulation, await logCigarette(simulation.store));
    simulation.model.addCigarette({ id: id!, smokedAt: Date.now() });
  },

  async backdate(simulation, input) {
    const smokedAt = Date.now() - (input % 48) * HOUR_MS;
    const [id] = recordUndo(simulation, await backdateCigarette(simulation.store, smokedAt));
    simulation.model.addCigarette({ id: id!, smokedAt });
  },

  async undo(simulation) {
    await simulation.undo?.();
    simulation.undo = undefined;
  },

  async delete(simulation, input) {
    const { model, services, store } = simulation;
    const cigarette = pickTimedCigarette(model, input);
    if (!cigarette) {
      return;
    }
    const entries = await services.repository.runQuery((database) =>
      loadDayEntries(database, model.getCigaretteDay(cigarette)),
    );
    const entry = entries.find(({ id }) => id === cigarette.id);
    recordUndo(simulation, await deleteDayEntry(store, entry!));
    model.removeCigarettes(({ id }) => id === cigarette.id);
  },

  async updateSmokedAt(simulation, input) {
    const { model, store } = simulation;
    const cigarette = pickTimedCigarette(model, input);
    if (!cigarette) {
      return;
    }
    const moved = { id: cigarette.id, smokedAt: Date.now() - (input % 97) * HOUR_MS };
    recordUndo(simulation, await updateCigarette(store, moved.id, moved));
    const { smokeFreeDays } = model;
    model.removeCigarettes(({ id }) => id === moved.id);
    model.addCigarette(moved);
    if (model.getCigaretteDay(moved) === model.getCigaretteDay(cigarette)) {
      model.smokeFreeDays = smokeFreeDays;
    }
  },

  async backfill(simulation, input) {
    const { model, store } = simulation;
    const dayKey = addDays(model.getDay(), -(input % 5));
    const count = (input % 3) * 11;
    const result = backfillDay(store, { dayKey, count, triggerIds: ['coffee'] });
    if (dayKey < model.plans[0]!.startDay || dayKey >= model.getDay()) {
      return expect(result).rejects.toMatchObject({ code: 'dayOutOfRange' });
    }
    const ids = recordUndo(simulation, await result);
    model.removeCigarettes((cigarette) => model.getCigaretteDay(cigarette) === dayKey);
    model.smokeFreeDays = [...model.smokeFreeDays, dayKey];
    const smokedAt = getTimestamp(dayKey, 720, store.getState().timeZone);
    ids.forEach((id) => model.addCigarette({ id, smokedAt, fixedDay: dayKey }));
    expect(ids).toHaveLength(count);
  },

  async replan({ model, store }, input) {
    const [baseline, target, weekCount] = [10 + (input % 31), input % 7, 2 + (input % 25)];
    const result = savePlan(store, {
      baselinePerDay: String(baseline),
      targetPerDay: String(target),
      weekCount: String(weekCount),
    });
    const startDay = model.getDay();
    if (startDay < model.plans.at(-1)!.startDay) {
      return expect(result).rejects.toMatchObject({ code: 'clockSetBack' });
    }
    await result;
    const earlierPlans = model.plans.filter((plan) => plan.startDay < startDay);
    model.plans = [...earlierPlans, { startDay, baseline, target, lengthDays: weekCount * 7 }];
  },

  async changePrice({ model, store }, input) {
    const cents = 1 + (input % 9999);
    const packPrice = (cents / 100).toFixed(2);
    const startDay = model.getDay();
    const latestPrice = model.prices.at(-1)!;
    if (cents === latestPrice.cents) {
      return;
    }
    const values = { currency: 'EUR', packPrice, packSize: '20', scope: 'fromToday' } as const;
    const result = savePack(store, values);
    if (startDay < latestPrice.startDay) {
      return expect(result).rejects.toMatchObject({ code: 'clockSetBack' });
    }
    await result;
    model.prices.push({ startDay, cents });
  },

  async confirmDate({ model, store }) {
    await moveLaterChangesToToday(store);
    model.plans = moveLatestRow(model.plans, model.getDay());
    model.prices = moveLatestRow(model.prices, model.getDay());
  },

  async changeZone(simulation, input) {
    const timeZone = TIME_ZONES[input % TIME_ZONES.length]!;
    simulation.services.device.timeZone = timeZone;
    await syncWithDevice(simulation.store);
    simulation.model.setTimeZone(timeZone);
    simulation.undo = undefined;
  },

  /** From 30 hours back to 60 hours ahead. */
  async changeClock({ store }, input) {
    jest.setSystemTime(Date.now() + ((input % 91) - 30) * HOUR_MS);
    await syncWithDevice(store);
  },

  async reopen(simulation) {
    simulation.store = createAppStore(simulation.services);
    simulation.undo = undefined;
    await launchApp(simulation.store);
  },
};

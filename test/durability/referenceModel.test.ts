import fc from 'fast-check';
import { loadTrackingOverviews } from '../../src/store/trackingQueries';
import { createTestStore } from '../support/createTestStore';
import { OPERATIONS, type Simulation } from './operations';
import { ReferenceModel } from './ReferenceModel';

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(1_000_000).noBias()),
  { minLength: 30, maxLength: 50 },
);

/** The plan starts 4 days before a DST change, so that the sequences cross it. */
async function createSimulation(): Promise<Simulation> {
  const { store, ...services } = await createTestStore({
    now: '2026-03-27T14:30+01:00',
    profile: { startDate: '2026-03-25' },
  });
  return { store, services, model: new ReferenceModel('2026-03-25', 'Europe/Paris') };
}

async function expectAgreement({ services, store, model }: Simulation): Promise<void> {
  const overviews = await services.repository.runQuery((database) =>
    loadTrackingOverviews(database, store.getState()),
  );
  const { days } = overviews.at(-1)!;
  const { cigarettes } = await services.readEntries();
  const expectedRows = model.cigarettes.map((item) => `${item.id} ${model.getCigaretteDay(item)}`);

  expect(days.at(-1)?.dayKey).toBe(model.getDay());
  expect(days).toMatchObject(model.summarizeDays(days.map(({ dayKey }) => dayKey)));
  expect(cigarettes.map(({ id, dayKey }) => `${id} ${dayKey}`).sort()).toEqual(expectedRows.sort());
}

test('counts, quotas and savings agree with the reference model after every operation', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await createSimulation();
    for (const [operationName, input] of steps) {
      await OPERATIONS[operationName]!(simulation, input);
      await expectAgreement(simulation);
    }
    simulation.services.database.close();
  });
  await fc.assert(property, { seed: 73_000, numRuns: 40 });
});

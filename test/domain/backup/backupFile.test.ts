import { summarizeBackup } from '../../../src/domain/backup/Backup';
import { parseBackup, serializeBackup } from '../../../src/domain/backup/backupFile';
import {
  BACKUP_FIXTURE,
  BACKUP_FIXTURE_TEXT,
  editBackupFixture,
} from '../../support/backupFixture';

describe('format 1', () => {
  test('keeps every field of the fixture through parsing and serializing', () => {
    expect(JSON.parse(serializeBackup(BACKUP_FIXTURE))).toEqual(JSON.parse(BACKUP_FIXTURE_TEXT));
  });

  test('reads an instant as epoch milliseconds', () => {
    expect(BACKUP_FIXTURE.cigarettes[0]?.smokedAt).toBe(Date.UTC(2026, 2, 2, 9, 0, 12, 345));
  });

  test('accepts a day above the daily limit, which a time-zone change can cause', () => {
    const cigarettes = Array.from({ length: 130 }, (_, index) => ({
      ...BACKUP_FIXTURE.cigarettes[0]!,
      id: `cigarette${index}`,
    }));
    const backup = { ...BACKUP_FIXTURE, cigarettes };
    expect(parseBackup(serializeBackup(backup))).toEqual({ backup });
  });
});

describe('refusals', () => {
  test.each([
    ['empty', ''],
    ['empty', ' \r\n'],
    ['foreign', 'date,count\n2026-03-02,12'],
    ['foreign', 'null'],
    ['foreign', '[]'],
    ['foreign', '{"entries":[]}'],
    ['foreign', '{"format":"other-app","version":2}'],
    ['newerVersion', '{"format":"calando-backup","version":2}'],
  ])('%s: %j', (refusal, text) => {
    expect(parseBackup(text)).toEqual({ refusal });
  });

  test('a backup cut at any length is truncated', () => {
    const text = serializeBackup(BACKUP_FIXTURE);
    for (let length = 1; length < text.length; length += 7) {
      expect(parseBackup(text.slice(0, length))).toEqual({ refusal: 'truncated' });
    }
  });

  test('a reformatted backup that is cut is truncated', () => {
    expect(parseBackup(BACKUP_FIXTURE_TEXT.slice(0, 500))).toEqual({ refusal: 'truncated' });
  });

  test.each([
    ['version', '1'],
    ['profile', undefined],
    ['profile.currency', 'JPY'],
    ['plans', []],
    ['plans.0.targetPerDay', 21],
    ['plans.0.lengthDays', 0],
    ['plans.0.lengthDays', 1e12],
    ['pauses.0.dayCount', 1.5],
    ['savingsPeriods', []],
    ['savingsPeriods.0.packSize', 0],
    ['triggers.0.labelKey', 'coffee'],
    ['triggers.8.customLabel', 'x'.repeat(25)],
    ['triggers.8.customLabel', '\0x'],
    ['reasons.0.text', ''],
    ['notificationSettings', []],
    ['notificationSettings.0.time', '24:00'],
    ['cigarettes.0.id', ''],
    ['cigarettes.0.smokedAt', '2026-02-30T10:00:00.000Z'],
    ['cigarettes.0.smokedAt', '2026-03-02T10:00:00'],
    ['cigarettes.0.smokedAt', '9999-01-01T00:00:00.000Z'],
    ['cigarettes.0.smokedAt', '2026-garbage'],
    ['cigarettes.2.dayKey', '2026-02-30'],
    ['cravings.0.durationSec', -1],
    ['cravings.0.durationSec', 1e30],
    ['smokeFreeDays.0', '0001-01-01'],
  ])('damaged: %s is %j', (path, value) => {
    expect(parseBackup(editBackupFixture(path, value))).toEqual({ refusal: 'damaged', path });
  });

  test.each([
    ['a repeated plan id', 'plans.1.id', 'plan1', 'plans.1'],
    ['a gap between plans', 'plans.0.supersededAt', '2026-03-08', 'plans.0'],
    ['a plan of no length', 'plans.0.startDate', '2026-03-09', 'plans.0'],
    ['no open plan', 'plans.1.supersededAt', '2026-03-20', 'plans.1'],
    ['a repeated pause', 'pauses.1', { startDay: '2026-03-10', dayCount: 7 }, 'pauses.1'],
    ['a repeated savings period', 'savingsPeriods.1.startDay', '2026-03-02', 'savingsPeriods.1'],
    ['a custom trigger with a built-in id', 'triggers.8.id', 'stress', 'triggers.8'],
    ['a missing built-in trigger', 'triggers', BACKUP_FIXTURE.triggers.slice(1), 'triggers'],
    ['a repeated reason', 'reasons.1', { id: 'reason1', text: 'Sport' }, 'reasons.1'],
    ['a repeated family', 'notificationSettings.1.family', 'setup', 'notificationSettings.1'],
    ['a repeated milestone', 'acknowledgedMilestoneIds', ['a', 'a'], 'acknowledgedMilestoneIds.1'],
    ['a repeated cigarette', 'cigarettes.1.id', 'cigarette1', 'cigarettes.1'],
    ['an unknown trigger', 'cigarettes.2.triggerIds', ['unknown'], 'cigarettes.2'],
    ['a trigger set twice', 'cigarettes.2.triggerIds', ['work', 'work'], 'cigarettes.2'],
    ['a repeated craving', 'cravings.1.id', 'craving1', 'cravings.1'],
    ['an unknown cigarette', 'cravings.1.cigaretteId', 'unknown', 'cravings.1'],
    ['a cigarette linked twice', 'cravings.2.cigaretteId', 'cigarette4', 'cravings.2'],
    ['a linked resisted craving', 'cravings.0.cigaretteId', 'cigarette1', 'cravings.0'],
    ['a repeated smoke-free day', 'smokeFreeDays.1', '2026-03-06', 'smokeFreeDays.1'],
  ])('damaged: %s', (_title, fieldPath, value, path) => {
    expect(parseBackup(editBackupFixture(fieldPath, value))).toEqual({ refusal: 'damaged', path });
  });

  test('damaged: 21 active custom triggers', () => {
    const addedTriggers = Array.from({ length: 20 }, (_, index) => ({
      ...BACKUP_FIXTURE.triggers[8]!,
      id: `added${index}`,
    }));
    const text = editBackupFixture('triggers', [...BACKUP_FIXTURE.triggers, ...addedTriggers]);
    expect(parseBackup(text)).toEqual({ refusal: 'damaged', path: 'triggers' });
  });
});

describe('summarizeBackup', () => {
  test('gives the dates and counts of the log', () => {
    expect(summarizeBackup(BACKUP_FIXTURE)).toEqual({
      createdAt: Date.UTC(2026, 2, 12, 19, 30),
      loggedRange: { startDay: '2026-03-02', endDay: '2026-03-11' },
      loggedDayCount: 5,
      cigaretteCount: 4,
      cravingCount: 3,
    });
  });

  test('has no range for an empty log', () => {
    const backup = { ...BACKUP_FIXTURE, cigarettes: [], cravings: [], smokeFreeDays: [] };
    expect(summarizeBackup(backup).loggedRange).toBeNull();
  });
});

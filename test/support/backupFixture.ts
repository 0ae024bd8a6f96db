import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Backup } from '../../src/domain/backup/Backup';
import { parseBackup } from '../../src/domain/backup/backupFile';

/** A backup made in Europe/Paris on 12 March 2026, with every kind of row. */
export const BACKUP_FIXTURE_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-format-1.json'),
  'utf8',
);

export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if ('refusal' in result) {
    throw new Error(`parseBackup refused text: ${JSON.stringify(result)}`);
  }
  return result.backup;
}

export const BACKUP_FIXTURE = parseValidBackup(BACKUP_FIXTURE_TEXT);

/** The fixture's text with `value` at `fieldPath`, such as `plans.0.id`. Undefined removes the field. */
export function editBackupFixture(fieldPath: string, value: unknown): string {
  const root = JSON.parse(BACKUP_FIXTURE_TEXT) as Record<string, unknown>;
  const keys = fieldPath.split('.');
  const fieldName = keys.pop()!;
  const parent = keys.reduce((object, key) => object[key] as Record<string, unknown>, root);
  parent[fieldName] = value;
  return JSON.stringify(root);
}

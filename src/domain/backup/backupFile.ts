/** Converts between a backup and the JSON text of its file. See docs/data-formats.md. */
import { z } from 'zod/v3';
import type { Backup } from './Backup';
import { findIntegrityViolation } from './backupIntegrity';
import { backupSchema } from './backupSchema';

const FORMAT_NAME = 'calando-backup';
const FORMAT_VERSION = 1;

/** Every backup starts with this text, which identifies a file that is no longer valid JSON. */
const FILE_SIGNATURE = `{"format":"${FORMAT_NAME}"`;
const SIGNATURE_SEARCH_LENGTH = 100;

export const backupHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.unknown(),
});

/** Each `refusal` has a user message under `backup.refusals` in the translations. */
export type BackupRefusal =
  | { refusal: 'empty' | 'truncated' | 'foreign' | 'newerVersion' }
  | { refusal: 'damaged'; path: string };

function formatInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...backup,
    createdAt: formatInstant(backup.createdAt),
    profile: { ...backup.profile, onboardedAt: formatInstant(backup.profile.onboardedAt) },
    cigarettes: backup.cigarettes.map((cigarette) => ({
      ...cigarette,
      smokedAt: formatInstant(cigarette.smokedAt),
      createdAt: formatInstant(cigarette.createdAt),
    })),
    cravings: backup.cravings.map((craving) => ({
      ...craving,
      startedAt: formatInstant(craving.startedAt),
    })),
  });
}

function classifyInvalidJson(text: string): BackupRefusal {
  const prefix = text.trim().slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, '');
  if (prefix === '') {
    return { refusal: 'empty' };
  }
  const hasSignature = FILE_SIGNATURE.startsWith(prefix.slice(0, FILE_SIGNATURE.length));
  return { refusal: hasSignature ? 'truncated' : 'foreign' };
}

function validateBackup(json: unknown): { backup: Backup } | BackupRefusal {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return { refusal: 'foreign' };
  }
  const { version } = header.data;
  if (version !== FORMAT_VERSION) {
    const isNewer = typeof version === 'number' && version > FORMAT_VERSION;
    return isNewer ? { refusal: 'newerVersion' } : { refusal: 'damaged', path: 'version' };
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    return { refusal: 'damaged', path: result.error.issues[0]?.path.join('.') ?? '' };
  }
  const path = findIntegrityViolation(result.data);
  return path === undefined ? { backup: result.data } : { refusal: 'damaged', path };
}

/** Validates the whole of `text`. A returned backup satisfies every constraint of the database. */
export function parseBackup(text: string): { backup: Backup } | BackupRefusal {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return classifyInvalidJson(text);
  }
  return validateBackup(json);
}

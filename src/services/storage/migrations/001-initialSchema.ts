/** Columns have the names of the fields in `domain/model.ts`. Booleans are 0 or 1. */
export const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    dayKeyTimeZone TEXT,
    hasRequestedPermission INTEGER NOT NULL DEFAULT 0 CHECK (hasRequestedPermission IN (0, 1)),
    areNotificationsOff INTEGER NOT NULL DEFAULT 0 CHECK (areNotificationsOff IN (0, 1)),
    unloggedDismissedDay TEXT,
    paceOfferDismissedDay TEXT,
    lastBackupAt INTEGER,
    CHECK (rowid = 1)
  ) STRICT;
  INSERT INTO settings DEFAULT VALUES;

  CREATE TABLE profile (
    id TEXT NOT NULL,
    currency TEXT NOT NULL CHECK (currency IN ('EUR', 'USD', 'GBP', 'CHF', 'CAD')),
    language TEXT NOT NULL CHECK (language IN ('system', 'fr', 'en')),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    onboardedAt INTEGER NOT NULL,
    CHECK (rowid = 1)
  ) STRICT;

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL UNIQUE CHECK (startDate IS date(startDate)),
    baselinePerDay INTEGER NOT NULL CHECK (baselinePerDay BETWEEN 0 AND 100),
    targetPerDay INTEGER NOT NULL CHECK (targetPerDay BETWEEN 0 AND baselinePerDay),
    lengthDays INTEGER NOT NULL CHECK (lengthDays > 0),
    supersededAt TEXT CHECK (supersededAt > startDate),
    isTargetKept INTEGER NOT NULL CHECK (isTargetKept IN (0, 1))
  ) STRICT;

  CREATE TABLE planPauses (
    startDay TEXT PRIMARY KEY CHECK (startDay IS date(startDay)),
    dayCount INTEGER NOT NULL CHECK (dayCount > 0)
  ) STRICT;

  CREATE TABLE savingsPeriods (
    startDay TEXT PRIMARY KEY CHECK (startDay IS date(startDay)),
    baselinePerDay INTEGER NOT NULL CHECK (baselinePerDay BETWEEN 1 AND 100),
    packSize INTEGER NOT NULL CHECK (packSize BETWEEN 1 AND 50),
    packPriceCents INTEGER NOT NULL CHECK (packPriceCents BETWEEN 1 AND 10000)
  ) STRICT;

  CREATE TABLE triggers (
    id TEXT PRIMARY KEY,
    labelKey TEXT CHECK (labelKey = id),
    customLabel TEXT CHECK (length(customLabel) BETWEEN 1 AND 24),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    copingPlan TEXT,
    CHECK ((labelKey IS NULL) <> (customLabel IS NULL))
  ) STRICT;
  INSERT INTO triggers (id, labelKey)
  SELECT value, value FROM json_each(
    '["stress", "coffee", "party", "boredom", "alcohol", "afterMeal", "work", "other"]'
  );

  CREATE TABLE cigarettes (
    id TEXT PRIMARY KEY,
    smokedAt INTEGER NOT NULL,
    dayKey TEXT NOT NULL CHECK (dayKey IS date(dayKey)),
    source TEXT NOT NULL CHECK (source IN ('tap', 'backdated', 'backfilled', 'craving')),
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX cigarettesByDay ON cigarettes (dayKey);
  CREATE INDEX cigarettesByTime ON cigarettes (smokedAt);

  CREATE TABLE cigaretteTriggers (
    cigaretteId TEXT NOT NULL REFERENCES cigarettes (id) ON DELETE CASCADE,
    triggerId TEXT NOT NULL REFERENCES triggers (id),
    PRIMARY KEY (cigaretteId, triggerId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE cravings (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    dayKey TEXT NOT NULL CHECK (dayKey IS date(dayKey)),
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    outcome TEXT NOT NULL CHECK (outcome IN ('resisted', 'smoked')),
    cigaretteId TEXT UNIQUE REFERENCES cigarettes (id) ON DELETE SET NULL,
    CHECK (outcome = 'smoked' OR cigaretteId IS NULL)
  ) STRICT;
  CREATE INDEX cravingsByDay ON cravings (dayKey, outcome);

  CREATE TABLE smokeFreeDays (
    dayKey TEXT PRIMARY KEY CHECK (dayKey IS date(dayKey))
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE reasons (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL CHECK (text <> '')
  ) STRICT;

  CREATE TABLE acknowledgedMilestones (id TEXT PRIMARY KEY) STRICT;

  CREATE TABLE notificationSettings (
    family TEXT PRIMARY KEY CHECK (family IN ('setup', 'feedback', 'encouragement')),
    enabled INTEGER NOT NULL DEFAULT 0 CHECK (enabled IN (0, 1)),
    time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]'),
    frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'every2days', 'weekly')),
    recurrenceStartDay TEXT,
    scheduledIds TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(scheduledIds))
  ) STRICT;
  INSERT INTO notificationSettings (family, time, frequency) VALUES
    ('setup', '10:00', 'every2days'),
    ('feedback', '20:00', 'weekly'),
    ('encouragement', '09:00', 'daily');
`;

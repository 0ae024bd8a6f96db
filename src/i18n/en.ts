import { backup } from './en/backup';
import { common } from './en/common';
import { coping } from './en/coping';
import { craving } from './en/craving';
import { errors } from './en/errors';
import { health } from './en/health';
import { importer } from './en/importer';
import { insights } from './en/insights';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { profile } from './en/profile';
import { report } from './en/report';
import { todayTab } from './en/today';
import { tracking } from './en/tracking';
import { triggers } from './en/triggers';

export const en = {
  backup,
  common,
  coping,
  craving,
  errors,
  health,
  importer,
  insights,
  notifications,
  onboarding,
  profile,
  report,
  today: todayTab,
  tracking,
  triggers,
};

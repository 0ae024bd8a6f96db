import { backup } from './fr/backup';
import { common } from './fr/common';
import { coping } from './fr/coping';
import { craving } from './fr/craving';
import { errors } from './fr/errors';
import { health } from './fr/health';
import { importer } from './fr/importer';
import { insights } from './fr/insights';
import { notifications } from './fr/notifications';
import { onboarding } from './fr/onboarding';
import { profile } from './fr/profile';
import { report } from './fr/report';
import { todayTab } from './fr/today';
import { tracking } from './fr/tracking';
import { triggers } from './fr/triggers';

export const fr = {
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

import { BACKUP_STATES } from '../states/backupStates';
import { IMPORTER_STATES } from '../states/importerStates';
import { INSIGHTS_STATES } from '../states/insightsStates';
import { NOTIFICATION_STATES } from '../states/notificationStates';
import { ONBOARDING_STATES } from '../states/onboardingStates';
import { PROFILE_STATES } from '../states/profileStates';
import { TODAY_STATES } from '../states/todayStates';
import { TRACKING_STATES } from '../states/trackingStates';

export const SCREEN_STATES = [
  ...BACKUP_STATES,
  ...IMPORTER_STATES,
  ...INSIGHTS_STATES,
  ...NOTIFICATION_STATES,
  ...ONBOARDING_STATES,
  ...PROFILE_STATES,
  ...TODAY_STATES,
  ...TRACKING_STATES,
];

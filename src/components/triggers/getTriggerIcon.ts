import type { BuiltInTriggerKey, Trigger } from '../../domain/model';
import type { IconName } from '../common/AppIcon';

const BUILT_IN_ICONS: Record<BuiltInTriggerKey, IconName> = {
  stress: 'flash-outline',
  coffee: 'cafe-outline',
  party: 'musical-notes-outline',
  boredom: 'hourglass-outline',
  alcohol: 'wine-outline',
  afterMeal: 'restaurant-outline',
  work: 'briefcase-outline',
  other: 'ellipsis-horizontal',
};

export function getTriggerIcon(trigger: Trigger): IconName {
  return trigger.builtIn ? BUILT_IN_ICONS[trigger.labelKey] : 'pricetag-outline';
}

import type { TFunction } from 'i18next';

import type { ProfileSnapshot } from '../../services/api/records';
import { getProfileLabel } from '../../services/calculation/door';
import {
  formatBarNumbers,
  type PlannedBar,
  type ProfilePlan,
} from '../../services/calculation/planning';
import { joinDetails } from '../../utils';

export function formatProfileTitle(profile: ProfileSnapshot | null, t: TFunction): string {
  return profile ? joinDetails([profile.code, profile.name]) : t('cutting.deletedProfile');
}

/** The profile's code, with the color when `plans` come in more than one. */
export function formatPlanLabel(plan: ProfilePlan, plans: ProfilePlan[], t: TFunction): string {
  const hasOtherColors = plans.some(({ color }) => color !== '' && color !== plan.color);
  const label = plan.profile ? getProfileLabel(plan.profile) : t('cutting.deletedProfile');
  return joinDetails([label, hasOtherColors && plan.color]);
}

export function formatBarsTitle(bars: readonly PlannedBar[], t: TFunction): string {
  return t('cutting.bar.title', { count: bars.length, numbers: formatBarNumbers(bars) });
}

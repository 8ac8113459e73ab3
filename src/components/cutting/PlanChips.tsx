import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfilePlan } from '../../services/calculation/planning';
import { Chips } from '../ui';
import { formatPlanLabel } from './labels';

interface PlanChipsProps {
  plans: ProfilePlan[];
  value: string;
  onChange: (planKey: string) => void;
}

export function PlanChips({ plans, value, onChange }: PlanChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = plans.map((plan) => {
    const label = formatPlanLabel(plan, plans, t);
    return { value: plan.key, label: plan.remainingPieces.length === 0 ? `✓ ${label}` : label };
  });
  return (
    <Chips label={t('cutting.profiles')} options={options} value={value} onChange={onChange} />
  );
}

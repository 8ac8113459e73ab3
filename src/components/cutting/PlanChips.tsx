import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfilePlan } from '../../services/calculation/planning';
import { joinDetails } from '../../utils';
import { Chips, createThemedStyles, IconButton, OptionSheet, Row, spacing } from '../ui';
import { formatPlanLabel, formatProfileTitle } from './labels';

const MAX_PLANS_WITHOUT_LIST = 2;

interface PlanChipsProps {
  plans: ProfilePlan[];
  value: string;
  onChange: (planKey: string) => void;
}

function addCheckMarkIfCut(plan: ProfilePlan, label: string): string {
  return plan.remainingPieces.length === 0 ? `✓ ${label}` : label;
}

/** A chip per profile and color, and a list of them all with their names and progress. */
export function PlanChips({ plans, value, onChange }: PlanChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const choiceProps = { label: t('cutting.profiles'), value, onChange };
  const chips = (
    <Chips
      {...choiceProps}
      options={plans.map((plan) => ({
        value: plan.key,
        label: addCheckMarkIfCut(plan, formatPlanLabel(plan, plans, t)),
      }))}
    />
  );
  if (plans.length <= MAX_PLANS_WITHOUT_LIST) return chips;

  return (
    <Row gap="none">
      <View style={styles.chips}>{chips}</View>
      <View style={styles.divider} />
      <IconButton
        icon={ListChecks}
        label={t('cutting.allProfiles')}
        color="primary"
        onPress={() => setIsListOpen(true)}
        style={styles.listButton}
      />
      {isListOpen && (
        <OptionSheet
          {...choiceProps}
          options={plans.map((plan) => ({
            value: plan.key,
            label: addCheckMarkIfCut(plan, formatProfileTitle(plan.profile, t)),
            description: joinDetails([
              plan.color,
              t('cutting.summary.cutProgress', {
                cutCount: plan.cutBarCount,
                barCount: plan.barCount,
              }),
            ]),
          }))}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Chips extend past their parent by the screen padding.
  chips: { flex: 1, marginRight: spacing.lg },
  divider: {
    width: 1,
    alignSelf: 'stretch',
    marginVertical: -spacing.xs,
    backgroundColor: colors.frame,
  },
  listButton: { marginVertical: -6, marginRight: -spacing.md },
}));

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBarCut, type PlannedBar } from '../../services/calculation/planning';
import {
  createThemedStyles,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  Section,
  Text,
  Touchable,
  useAsyncPress,
} from '../ui';
import { formatBarsTitle } from './labels';
import type { MarkBars } from './useBarMarking';

function BarNumber({ bar, onMark }: { bar: PlannedBar; onMark: MarkBars }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCut = isBarCut(bar);
  const { handlePress } = useAsyncPress(() => onMark([bar], !isCut));
  return (
    <Touchable
      role="checkbox"
      aria-label={t('cutting.bar.markLabel', { bars: formatBarsTitle([bar], t) })}
      aria-checked={isCut}
      onPress={handlePress}
      style={[styles.number, isCut && styles.cutNumber]}
    >
      {isCut && <Icon icon={Check} size={14} color="success" />}
      <Text variant="subheading" color={isCut ? 'success' : 'text'} tabular>
        {bar.barIndex + 1}
      </Text>
    </Touchable>
  );
}

/** Lets two cutters who share identical bars each mark their own. */
export function BarNumberPicker({
  bars,
  onMark,
}: {
  bars: PlannedBar[];
  onMark: MarkBars;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('cutting.bar.chooseCut')}>
      <Row wrap>
        {bars.map((bar) => (
          <BarNumber key={bar.barIndex} bar={bar} onMark={onMark} />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    minWidth: 58,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cutNumber: { borderColor: colors.success, backgroundColor: colors.successSurface },
}));

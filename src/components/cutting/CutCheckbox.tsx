import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isBarCut, type PlannedBar } from '../../services/calculation/planning';
import { Icon, MIN_TOUCH_SIZE, Touchable, useAsyncPress } from '../ui';
import { formatBarsTitle } from './labels';
import type { MarkBars } from './useBarMarking';

interface CutCheckboxProps {
  bars: PlannedBar[];
  onMark: MarkBars;
}

/** Marks all of `bars` as cut, or as uncut once they all are. */
export function CutCheckbox({ bars, onMark }: CutCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const isAllCut = bars.every(isBarCut);
  const isAnyCut = bars.some(isBarCut);
  const { handlePress } = useAsyncPress(() => onMark(bars, !isAllCut));
  const unfinishedIcon = isAnyCut ? CircleDot : Circle;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('cutting.bar.markLabel', { bars: formatBarsTitle(bars, t) })}
      aria-checked={isAnyCut && !isAllCut ? 'mixed' : isAllCut}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <Icon
        icon={isAllCut ? CircleCheck : unfinishedIcon}
        size={24}
        color={isAnyCut ? 'success' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BarGroup, isBarCut, mergeEqualPieces } from '../../services/calculation/planning';
import { joinDetails } from '../../utils';
import { AmountRow, Button, RowGroup, Sheet } from '../ui';
import { BarNumberPicker } from './BarNumberPicker';
import { CutCounter } from './CutCounter';
import { formatBarsTitle } from './labels';
import { PieceRow } from './PieceRow';
import type { MarkBars } from './useBarMarking';

interface BarSheetProps {
  group: BarGroup;
  planLabel: string;
  onMark: MarkBars;
  onClose: () => void;
}

/** With more bars than this, the sheet counts them instead of listing their numbers. */
const MAX_LISTED_BAR_COUNT = 100;

export function BarSheet({ group, planLabel, onMark, onClose }: BarSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bars } = group;
  const uncutCount = bars.filter((bar) => !isBarCut(bar)).length;

  async function toggleAllBars(): Promise<void> {
    await onMark(bars, uncutCount > 0);
    onClose();
  }

  return (
    <Sheet
      title={formatBarsTitle(bars, t)}
      subtitle={joinDetails([
        planLabel,
        t('cutting.summary.stock', { lengthMm: group.stockLengthMm }),
      ])}
      onClose={onClose}
      footer={
        uncutCount > 0 ? (
          <Button
            icon={Check}
            label={t(uncutCount === 1 ? 'cutting.bar.mark' : 'cutting.bar.markAll', {
              count: uncutCount,
            })}
            onPress={toggleAllBars}
          />
        ) : (
          <Button variant="secondary" label={t('cutting.bar.unmark')} onPress={toggleAllBars} />
        )
      }
    >
      <RowGroup>
        {mergeEqualPieces(group.pieces).map(({ key, piece, pieceCount }) => (
          <PieceRow key={key} piece={piece} pieceCount={pieceCount} />
        ))}
        <AmountRow label={t('cutting.bar.offcutLabel')} value={`${group.offcutMm} mm`} />
        {bars.length > MAX_LISTED_BAR_COUNT && <CutCounter bars={bars} onMark={onMark} />}
      </RowGroup>
      {bars.length > 1 && bars.length <= MAX_LISTED_BAR_COUNT && (
        <BarNumberPicker bars={bars} onMark={onMark} />
      )}
    </Sheet>
  );
}

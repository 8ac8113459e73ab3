import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProfileLabel } from '../../services/calculation/door';
import {
  type CountedPiece,
  countPieces,
  type ProfilePlan,
  type ReassignedPiece,
} from '../../services/calculation/planning';
import { formatAngles, joinDetails } from '../../utils';
import { Banner } from '../ui';

function formatPiece({ doorLabel, partName, lengthMm, pieceCount }: CountedPiece): string {
  return joinDetails([doorLabel, `${partName} ${lengthMm}\u00a0mm\u00a0×${pieceCount}`]);
}

export function OversizeNotice({
  piece,
  plan,
}: {
  piece: CountedPiece;
  plan: ProfilePlan;
}): ReactElement {
  const { t } = useTranslation();
  const { stockLengthMm, endTrimMm } = plan.stock;
  const message = t(
    endTrimMm > 0 ? 'cutting.oversize.trimmedMessage' : 'cutting.oversize.message',
    {
      profile: plan.profile ? getProfileLabel(plan.profile) : '',
      lengthMm: Math.max(stockLengthMm - endTrimMm, 0),
    },
  );
  return <Banner tone="danger" title={formatPiece(piece)} message={message} />;
}

export function SurplusNotice({ piece }: { piece: CountedPiece }): ReactElement {
  const { t } = useTranslation();
  const message = joinDetails([t('cutting.surplus.title'), formatAngles(piece)]);
  return <Banner tone="warning" title={formatPiece(piece)} message={message} />;
}

export function ReassignedNotice({ piece }: { piece: ReassignedPiece }): ReactElement {
  const { t } = useTranslation();
  const { doorLabel, partName } = piece.target;
  const message = t('cutting.reassigned', { door: doorLabel, part: partName });
  return <Banner tone="info" icon={Recycle} title={formatPiece(piece)} message={message} />;
}

interface OtherPlanNoticeProps {
  plan: ProfilePlan;
  planLabel: string;
  onShow: () => void;
}

/** Points to a profile that needs attention while another one is on screen. */
export function OtherPlanNotice({ plan, planLabel, onShow }: OtherPlanNoticeProps): ReactElement {
  const { t } = useTranslation();
  const oversizeCount = countPieces(plan.oversizePieces);
  const spareCount = countPieces([...plan.surplusPieces, ...plan.reassignedPieces]);
  return (
    <Banner
      tone={oversizeCount > 0 ? 'danger' : 'warning'}
      message={
        oversizeCount > 0
          ? t('cutting.oversize.elsewhere', { profile: planLabel, count: oversizeCount })
          : t('cutting.surplus.elsewhere', { profile: planLabel, count: spareCount })
      }
      action={{ label: t('cutting.show'), onPress: onShow }}
    />
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { CatalogSnapshot, CutPart, DoorResult } from '../../services/api/records';
import { getGlassLabel, getProfileLabel } from '../../services/calculation/door';
import {
  formatAngles,
  formatPlainDecimal,
  formatSize,
  formatSquareMetres,
  joinDetails,
} from '../../utils';
import { AngleIcon } from '../drawing';
import { ListRow, RowGroup, Section } from '../ui';
import { ContentRow } from './ContentRow';

interface ResultProps {
  result: DoorResult;
}

function PartRow({ part, snapshot }: { part: CutPart; snapshot: CatalogSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { partName, lengthMm, startAngle, endAngle, count } = part;
  const profile = snapshot.profiles.find(({ id }) => id === part.profileId);
  const stockLengthMm = profile ? profile.stockLengthMm - snapshot.endTrimMm : Infinity;
  return (
    <ContentRow
      name={partName}
      caption={joinDetails([profile && getProfileLabel(profile), formatAngles(part)])}
      problem={
        lengthMm > stockLengthMm ? t('doors.contents.oversize', { stockLengthMm }) : undefined
      }
      icon={<AngleIcon startAngle={startAngle} endAngle={endAngle} />}
      size={String(lengthMm)}
      count={count}
    />
  );
}

export const PartList = memo(function PartList({ result }: ResultProps): ReactElement | null {
  const { t } = useTranslation();
  if (result.parts.length === 0) return null;
  return (
    <View role="list" aria-label={t('doors.contents.cutLengths')}>
      <RowGroup>
        {result.parts.map((part, index) => (
          <PartRow key={index} part={part} snapshot={result.snapshot} />
        ))}
      </RowGroup>
    </View>
  );
});

export const PaneSection = memo(function PaneSection({ result }: ResultProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { panes, snapshot } = result;
  if (panes.length === 0) return null;

  function formatArea(measuredPanes: DoorResult['panes']): string {
    const areaMm2 = measuredPanes.reduce(
      (sum, { widthMm, heightMm, count }) => sum + widthMm * heightMm * count,
      0,
    );
    return formatSquareMetres(areaMm2, language);
  }

  return (
    <Section title={t('doors.contents.glass')} detail={formatArea(panes)}>
      <View role="list" aria-label={t('doors.contents.glass')}>
        <RowGroup>
          {panes.map((pane, index) => {
            const glassType = snapshot.glassTypes.find(({ id }) => id === pane.glassTypeId);
            return (
              <ContentRow
                key={index}
                name={joinDetails([pane.partName, formatArea([pane])])}
                caption={glassType ? getGlassLabel(glassType) : t('doors.options.noGlass')}
                size={formatSize(pane)}
                count={pane.count}
              />
            );
          })}
        </RowGroup>
      </View>
    </Section>
  );
});

export const AccessorySection = memo(function AccessorySection({
  result,
}: ResultProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (result.accessories.length === 0) return null;
  return (
    <Section title={t('doors.contents.accessories')} detail={t('doors.contents.perSet')}>
      <RowGroup>
        {result.accessories.map(({ accessoryId, name, quantity, unit }) => (
          <ListRow
            key={accessoryId}
            title={name}
            value={`${formatPlainDecimal(quantity, language)} ${unit}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

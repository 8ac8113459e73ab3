import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import type { LibrarySystemSummary } from '../../hooks/useLibrary';
import { getModelElevation } from '../../services/calculation/door';
import { isSameName } from '../../services/library/importForm';
import { joinDetails } from '../../utils';
import { DoorElevation } from '../drawing';
import { Badge, Card, Column, Icon, Row, Text } from '../ui';

const THUMBNAIL_SIZE = 52;

interface LibrarySystemCardProps {
  system: LibrarySystemSummary;
  onPress: () => void;
}

export function LibrarySystemCard({ system, onPress }: LibrarySystemCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, material, modelCount, readyModelCount, sampleModels } = system;
  const isAdded = Object.values(useCatalog().systems).some((item) => isSameName(item.name, name));
  const modelSummary = system.isTemplate
    ? t('catalog.system.modelCount', { count: modelCount })
    : t('library.readyModelCount', { readyCount: readyModelCount, modelCount });
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" fill>
          <Text variant="subheading" weight="semibold">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([t(`catalog.materials.${material}`), modelSummary])}
          </Text>
        </Column>
        {isAdded && <Badge tone="success" icon={Check} label={t('library.added')} />}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <Row>
        {sampleModels.map((model) => (
          <DoorElevation
            key={model.id}
            elevation={getModelElevation(model)}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
          />
        ))}
      </Row>
    </Card>
  );
}

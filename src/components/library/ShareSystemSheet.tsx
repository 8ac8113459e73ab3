import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useFormatFileProblem } from '../../hooks/useFormatFileProblem';
import { useShareSystemFile } from '../../hooks/useShareSystemFile';
import { createSystemFile } from '../../services/library/createSystemFile';
import { findFormulaProblem } from '../../services/library/findFormulaProblem';
import { Banner, Button, RowGroup, Sheet, SwitchRow, Text } from '../ui';

interface ShareSystemSheetProps {
  systemId: string;
  onClose: () => void;
}

export function ShareSystemSheet({
  systemId,
  onClose,
}: ShareSystemSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const shareSystemFile = useShareSystemFile();
  const formatProblem = useFormatFileProblem();
  const [includesPrices, setIncludesPrices] = useState(false);
  const system = catalog.systems[systemId];
  // The recipient's import would refuse a file with a broken formula.
  const problem = useMemo(
    () =>
      system && findFormulaProblem(createSystemFile({ catalog, system, includesPrices: false })),
    [catalog, system],
  );
  if (!system) return null;

  const shareSystem = async (): Promise<void> => {
    await shareSystemFile(createSystemFile({ catalog, system, includesPrices }));
    onClose();
  };

  return (
    <Sheet
      title={t('library.share.title')}
      subtitle={system.name}
      onClose={onClose}
      footer={
        <Button
          label={t('library.share.submit')}
          icon={Share2}
          disabled={Boolean(problem)}
          onPress={shareSystem}
        />
      }
    >
      <Text color="textMuted">{t('library.share.message')}</Text>
      <RowGroup>
        <SwitchRow
          label={t('library.share.includePrices')}
          description={t('library.share.includePricesDescription')}
          value={includesPrices}
          onChange={setIncludesPrices}
        />
      </RowGroup>
      {problem && (
        <Banner
          tone="danger"
          title={t('library.share.fixFirst')}
          message={formatProblem(problem)}
        />
      )}
    </Sheet>
  );
}

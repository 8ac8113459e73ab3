import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DocumentFile } from '../../hooks/useDocumentFile';
import { useServices } from '../../hooks/useServices';
import type { DocumentKind } from '../../services/documents';
import { joinDetails } from '../../utils';
import { Banner, Button, ListRow, Row, RowGroup, Sheet, useToast } from '../ui';
import { DOCUMENT_ICONS } from './documentIcons';

interface FileSheetProps extends DocumentFile {
  kind: DocumentKind;
  isRevisionSaved?: boolean;
  onClose: () => void;
}

/** Offers a finished PDF. It stays open after sharing or printing, whether that worked or not. */
export function FileSheet({
  file,
  isLogoMissing,
  kind,
  isRevisionSaved = false,
  onClose,
}: FileSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { files } = useServices();
  const showFailure = (message: string): void => toast.show({ tone: 'danger', message });

  return (
    <Sheet
      title={t('exporting.ready')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            icon={Printer}
            label={t('exporting.print')}
            onPress={() =>
              files.printFile(file).catch(() => showFailure(t('exporting.printFailed')))
            }
            style={styles.action}
          />
          <Button
            icon={Share}
            label={t('common.share')}
            onPress={() =>
              files.shareFile(file).catch(() => showFailure(t('exporting.shareFailed')))
            }
            style={styles.action}
          />
        </Row>
      }
    >
      <RowGroup>
        <ListRow
          icon={DOCUMENT_ICONS[kind]}
          title={joinDetails([t(`documents.titles.${kind}`), t(`exporting.kinds.${kind}.reader`)])}
          subtitle={file.name}
        />
      </RowGroup>
      {isRevisionSaved && <Banner tone="success" message={t('exporting.revisionSaved')} />}
      {isLogoMissing && <Banner tone="warning" message={t('exporting.logoMissing')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });

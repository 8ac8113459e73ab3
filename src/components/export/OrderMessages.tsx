import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderKind } from '../../services/documents';
import { Icon, ListRow, RowGroup, Section } from '../ui';

interface OrderMessagesProps {
  kinds: readonly OrderKind[];
  onShare: (kind: OrderKind) => Promise<void>;
}

/** One plain-text order for each supplier. */
export function OrderMessages({ kinds, onShare }: OrderMessagesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('exporting.messages')}>
      <RowGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={MessageSquareText}
            title={t(`documents.orders.titles.${kind}`)}
            trailing={<Icon icon={Share} size={18} color="primary" />}
            onPress={() => onShare(kind)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

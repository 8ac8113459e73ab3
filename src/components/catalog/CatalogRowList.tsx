import { useState, type ReactElement } from 'react';

import { useSyncNow } from '../../hooks/useSyncStatus';
import { ActionSheet, GroupedRow, List } from '../ui';
import { CatalogRow, type CatalogRowData } from './CatalogRow';

interface CatalogRowListProps {
  rows: CatalogRowData[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function CatalogRowList({ rows, header, emptyState }: CatalogRowListProps): ReactElement {
  const syncNow = useSyncNow();
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  const menuRow = rows.find(({ id }) => id === menuRowId);
  return (
    <>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={rows.length}>
            <CatalogRow row={item} onOpenMenu={() => setMenuRowId(item.id)} />
          </GroupedRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onRefresh={syncNow}
      />
      {menuRow && (
        <ActionSheet
          title={menuRow.title}
          subtitle={menuRow.subtitle}
          actions={menuRow.getActions()}
          onClose={() => setMenuRowId(null)}
        />
      )}
    </>
  );
}

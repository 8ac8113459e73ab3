import type { ReactElement } from 'react';

import type { ProjectPricing } from '../../hooks/useProjectPricing';
import type { Project } from '../../services/api/records';
import { ChargeSheet } from './ChargeSheet';
import { DiscountSheet } from './DiscountSheet';
import { DoorPriceSheet } from './DoorPriceSheet';
import { MarginSheet } from './MarginSheet';

export type QuoteSheet =
  | { kind: 'margin' | 'discount' }
  | { kind: 'charge'; chargeIndex: number }
  | { kind: 'doorPrice'; doorId: string };

interface QuoteSheetsProps extends ProjectPricing {
  sheet: QuoteSheet;
  project: Project;
  onClose: () => void;
}

export function QuoteSheets({
  sheet,
  project,
  pricing,
  totals,
  onClose,
}: QuoteSheetsProps): ReactElement | null {
  switch (sheet.kind) {
    case 'margin':
      return <MarginSheet project={project} onClose={onClose} />;
    case 'discount':
      return (
        <DiscountSheet project={project} pricing={pricing} totals={totals} onClose={onClose} />
      );
    case 'charge':
      return <ChargeSheet project={project} chargeIndex={sheet.chargeIndex} onClose={onClose} />;
    case 'doorPrice': {
      const line = pricing.lines.find(({ door }) => door.id === sheet.doorId);
      if (!line) return null;
      const sameModelDoors = pricing.lines
        .map(({ door }) => door)
        .filter((door) => door.modelId === line.door.modelId && door.id !== line.door.id);
      return (
        <DoorPriceSheet
          line={line}
          sameModelDoors={sameModelDoors}
          marginPct={project.marginPct}
          onClose={onClose}
        />
      );
    }
  }
}

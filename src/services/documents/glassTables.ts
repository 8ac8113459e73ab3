import { formatArea, formatSize } from '../../utils';
import type { GlassMaterial, PaneMaterial } from '../calculation/materials';
import { createCheckColumn, createTableHeading } from './columns';
import { layOutTable, type Table } from './layout';
import type { Locale } from './locale';

export function getGlassTitle({ name }: GlassMaterial, { t }: Locale): string {
  return name ?? t('documents.glass.unspecified');
}

export function describeGlassTotal(glass: GlassMaterial, { t, language }: Locale): string {
  return t('documents.glass.total', {
    count: glass.paneCount,
    area: formatArea(glass.areaMm2, language),
  });
}

/** Largest first, so that panes of one size are adjacent. */
export function sortPanes(panes: readonly PaneMaterial[]): PaneMaterial[] {
  return [...panes].sort(
    (first, second) => second.heightMm - first.heightMm || second.widthMm - first.widthMm,
  );
}

export function layOutGlassTable(glass: GlassMaterial, locale: Locale): Table {
  const { t, language } = locale;
  return layOutTable({
    heading: createTableHeading(getGlassTitle(glass, locale), describeGlassTotal(glass, locale)),
    rows: sortPanes(glass.panes),
    columns: [
      { title: t('documents.size'), widthPx: 170, style: 'length', getCell: formatSize },
      { title: t('documents.doorLabel'), getCell: (pane) => pane.doorLabel },
      {
        title: t('documents.glass.paneCount'),
        widthPx: 80,
        align: 'right',
        style: 'length',
        getCell: (pane) => pane.paneCount,
      },
      {
        title: 'm²',
        widthPx: 90,
        align: 'right',
        getCell: (pane) => formatArea(pane.widthMm * pane.heightMm * pane.paneCount, language),
      },
      createCheckColumn(locale),
    ],
  });
}

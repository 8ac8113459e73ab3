import { joinDetails } from '../../utils';
import {
  createColumns,
  createImage,
  createRule,
  createSpacer,
  createStack,
  createText,
  type Section,
} from './layout';
import { formatTimestamp, type Locale } from './locale';
import type { DocumentHeading } from './types';

const LOGO_SIZE_PX = 56;

/** Returns the header of each page of a section: the workshop, the project and the export time. */
export function createPageHeader(
  input: { title: string; heading: DocumentHeading; logoDataUri?: string | null },
  { t }: Locale,
): Section['createHeader'] {
  const { workshop, projectName, exportedAt } = input.heading;
  // Only the first page has the logo, because each page would embed another copy of it.
  const logoColumns = input.logoDataUri
    ? [{ widthPx: LOGO_SIZE_PX, content: createImage(input.logoDataUri, LOGO_SIZE_PX) }]
    : [];
  const sender = createStack([
    createText(workshop.name, 'heading'),
    createText(workshop.address, 'muted'),
    createText(workshop.phone, 'muted'),
  ]);
  const timestamp = formatTimestamp(exportedAt);
  const pageWord = t('documents.page');

  return (page) => {
    const subject = createStack([
      createText(input.title.toUpperCase(), 'title'),
      createText(projectName, 'strong'),
      createText(joinDetails([timestamp, `${pageWord} ${page.label}`]), 'muted'),
    ]);
    return createStack([
      createColumns(
        [
          ...(page.isFirst ? logoColumns : []),
          { content: sender },
          { content: subject, align: 'right' },
        ],
        {
          gapPx: 12,
          alignItems: 'flex-end',
        },
      ),
      createSpacer(8),
      createRule('accentRule'),
      createSpacer(12),
    ]);
  };
}

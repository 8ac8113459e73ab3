import { formatAmountInWords, formatMoney } from '../../utils';
import type { QuoteContent } from '../api/records';
import {
  type Box,
  CELL_PADDING_X_PX,
  createColumns,
  createFigure,
  createParagraphs,
  createRule,
  createSpacer,
  createStack,
  createText,
  PAGE_WIDTH_PX,
  type Section,
  type TextStyle,
} from './layout';
import type { Locale } from './locale';
import { createPageHeader } from './pageHeader';
import { layOutQuoteLines } from './quoteLinesTable';
import { listQuoteTotalRows } from './quoteTotalRows';
import type { DocumentHeading, QuoteInput } from './types';

const COLUMN_GAP_PX = 24;
const TOTALS_WIDTH_PX = 332;
const SIGNATURE_HEIGHT_PX = 56;
/** Content taller than this is left free to continue on the next page. */
const MAX_UNBROKEN_HEIGHT_PX = 320;

function isShort(box: Box): boolean {
  return box(PAGE_WIDTH_PX).heightPx <= MAX_UNBROKEN_HEIGHT_PX;
}

function createParties({ revision }: QuoteInput, { t }: Locale): Box[] {
  const { client, clientPhone, projectName, site, workshop } = revision.content;
  const createParty = (label: string, name: string, details: Box[]): Box =>
    createStack([createText(label, 'muted'), createText(name, 'heading'), ...details]);
  const dayCount = workshop.quoteValidityDays;
  const validity = dayCount > 0 ? t('documents.quote.validity', { count: dayCount }) : '';
  const clientColumns =
    client || clientPhone
      ? [{ content: createParty(t('documents.quote.client'), client, [createText(clientPhone)]) }]
      : [];
  const createRow = (siteDetails: Box[]): Box =>
    createColumns(
      [
        ...clientColumns,
        { content: createParty(t('documents.quote.project'), projectName, siteDetails) },
        {
          content: createParty(t('documents.quote.number'), revision.number, [
            createText(validity),
          ]),
          widthPx: 150,
          align: 'right',
        },
      ],
      { gapPx: COLUMN_GAP_PX },
    );
  const siteParagraphs = createParagraphs(site);
  return isShort(createRow(siteParagraphs))
    ? [createRow(siteParagraphs)]
    : [createRow([]), ...siteParagraphs];
}

function createTotals(content: QuoteContent, locale: Locale): Box[] {
  const { t, language } = locale;
  const amountWidthPx = Math.max(content.subtotal, content.total) < 1e12 ? 160 : 210;
  // Lines the amounts up with those inside the table's cells.
  const tableInset = { content: createSpacer(0), widthPx: CELL_PADDING_X_PX };
  const alignRight = (box: Box): Box =>
    createColumns([
      { content: createSpacer(0) },
      { content: box, widthPx: TOTALS_WIDTH_PX },
      tableInset,
    ]);
  const createRow = (label: string, amount: number, style: TextStyle): Box =>
    createStack([
      createSpacer(6),
      createColumns([
        { content: createText(label, style) },
        {
          content: createFigure(formatMoney(amount, language), style),
          widthPx: amountWidthPx,
          align: 'right',
        },
      ]),
    ]);
  const words = t('documents.quote.inWords', { words: formatAmountInWords(content.total) });

  const rows = [
    ...listQuoteTotalRows(content, locale).map(({ label, amount }) =>
      alignRight(createRow(label, amount, 'body')),
    ),
    createStack([
      createSpacer(6),
      alignRight(createRule('strongRule')),
      alignRight(createRow(t('documents.quote.total'), content.total, 'total')),
      createSpacer(2),
      createColumns([{ content: createText(words), align: 'right' }, tableInset]),
    ]),
  ];
  return isShort(createStack(rows)) ? [createStack(rows)] : rows;
}

function createClosing({ workshop }: QuoteContent, { t }: Locale): Box[] {
  const notes = [
    { title: t('documents.quote.terms'), text: workshop.quoteTerms },
    { title: t('documents.quote.payment'), text: workshop.bankDetails },
  ]
    .filter(({ text }) => text.trim() !== '')
    .map(({ title, text }) => [
      createStack([createSpacer(16), createText(title, 'strong')]),
      ...createParagraphs(text, 'muted'),
    ]);
  const signatures = createStack([
    createSpacer(20),
    createColumns([
      { content: createText(t('documents.quote.client'), 'strong'), align: 'center' },
      { content: createText(t('documents.quote.workshopSignature'), 'strong'), align: 'center' },
    ]),
    createSpacer(SIGNATURE_HEIGHT_PX),
  ]);
  const sideBySide = createColumns(
    notes.map((note) => ({ content: createStack(note) })),
    { gapPx: COLUMN_GAP_PX },
  );
  return isShort(sideBySide)
    ? [createStack([sideBySide, signatures])]
    : [...notes.flat(), signatures];
}

export function getQuoteHeading({ revision }: QuoteInput): DocumentHeading {
  const { workshop, projectName } = revision.content;
  return { workshop, projectName, exportedAt: revision.createdAt };
}

export function createQuoteSection(quote: QuoteInput, locale: Locale): Section {
  const { content, number } = quote.revision;
  const title = locale.t('documents.titles.quote');
  return {
    createHeader: createPageHeader(
      { title, heading: getQuoteHeading(quote), logoDataUri: quote.logoDataUri },
      locale,
    ),
    continuation: createText(
      locale.t('documents.continued', { subject: `${title} ${number}` }),
      'muted',
    ),
    createItems: () => [
      ...createParties(quote, locale),
      layOutQuoteLines(content.lines, locale),
      ...createTotals(content, locale),
      ...createClosing(content, locale),
    ],
  };
}

import dayjs from 'dayjs';

import { joinDetails } from '../../utils';
import type { Language } from '../api/records';
import { createPdfFileName } from './fileName';
import { renderPages, type Section } from './layout';
import { createLocale, type Locale } from './locale';
import { createOrderSections } from './orderSections';
import {
  createCuttingSections,
  createDoorSections,
  createGlassSections,
} from './productionSections';
import { createQuoteSection, getQuoteHeading } from './quoteSection';
import type { DocumentHeading, DocumentInput } from './types';

export interface RenderedDocument {
  html: string;
  /** The PDF's file name. */
  name: string;
}

function createSections(input: DocumentInput, locale: Locale): Section[] {
  switch (input.kind) {
    case 'quote':
      return [createQuoteSection(input.quote, locale)];
    case 'production':
      return [
        ...createDoorSections(input.production, locale),
        ...createCuttingSections(input.production, locale),
        ...createGlassSections(input.production, locale),
      ];
    case 'orders':
      return createOrderSections(input.orders, locale);
    case 'full':
      return [
        ...createDoorSections(input.production, locale),
        ...createCuttingSections(input.production, locale),
        createQuoteSection(input.quote, locale),
      ];
  }
}

function getHeading(input: DocumentInput): DocumentHeading {
  if (input.kind === 'quote') return getQuoteHeading(input.quote);
  return input.kind === 'orders' ? input.orders.heading : input.production.heading;
}

export async function renderDocument(
  input: DocumentInput,
  language: Language,
): Promise<RenderedDocument> {
  const locale = createLocale(language);
  const title = locale.t(`documents.titles.${input.kind}`);
  const { projectName, exportedAt } = getHeading(input);
  const suffix =
    'quote' in input ? input.quote.revision.number : dayjs(exportedAt).format('YYMMDD-HHmm');
  return {
    name: createPdfFileName({ title, projectName, suffix }),
    html: await renderPages({
      title: joinDetails([title, projectName]),
      language,
      sections: createSections(input, locale),
    }),
  };
}

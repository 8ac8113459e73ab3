import { useState } from 'react';

import { ApiError } from '../services/api/errors';
import type { Language, QuoteRevisionInput } from '../services/api/records';
import { loadUploadedImage } from '../services/api/uploads';
import type { LocalFile } from '../services/device/services';
import { type DocumentInput, type QuoteInput, renderDocument } from '../services/documents';
import { useApi } from './useApi';
import { useServices } from './useServices';

export type ExportStep = 'layout' | 'pdf';

export interface DocumentFile {
  file: LocalFile;
  /** The workshop's logo is neither on the device nor downloadable, so the PDF lacks it. */
  isLogoMissing: boolean;
}

interface DocumentFileCreator {
  /** Null unless a file is being created. */
  step: ExportStep | null;
  /** Needs a connection only for a logo that is not yet cached. */
  loadQuote: (revision: QuoteRevisionInput) => Promise<QuoteInput>;
  createFile: (input: DocumentInput, language: Language) => Promise<DocumentFile>;
}

function isLogoMissing({ revision, logoDataUri }: QuoteInput): boolean {
  return revision.content.workshop.logoUri !== null && logoDataUri === null;
}

export function useDocumentFile(): DocumentFileCreator {
  const api = useApi();
  const { files, images } = useServices();
  const [step, setStep] = useState<ExportStep | null>(null);

  return {
    step,
    async loadQuote(revision) {
      const { logoUri } = revision.content.workshop;
      const logoDataUri =
        logoUri && (await loadUploadedImage(api, images, logoUri).catch(() => null));
      return { revision, logoDataUri };
    },
    async createFile(input, language) {
      try {
        setStep('layout');
        const document = await renderDocument(input, language);
        setStep('pdf');
        const file = await files.createPdf(document);
        return { file, isLogoMissing: 'quote' in input && isLogoMissing(input.quote) };
      } catch (error) {
        throw new ApiError({ code: 'pdf_failed' }, `Creating the ${input.kind} PDF failed.`, error);
      } finally {
        setStep(null);
      }
    },
  };
}

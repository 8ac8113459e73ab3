import { toSlug } from '../services/documents/fileName';
import { SYSTEM_FILE_FORMAT, type SystemFile } from '../services/library/systemFile';
import { useServices } from './useServices';

const MAX_SYSTEM_SLUG_LENGTH = 60;

export function useShareSystemFile(): (file: SystemFile) => Promise<void> {
  const { files } = useServices();
  return async (file) => {
    const slug = toSlug(file.system.name).slice(0, MAX_SYSTEM_SLUG_LENGTH);
    const localFile = await files.createTextFile({
      text: JSON.stringify(file),
      name: `${SYSTEM_FILE_FORMAT}-${slug}.json`,
      mimeType: 'application/json',
    });
    await files.shareFile(localFile);
  };
}

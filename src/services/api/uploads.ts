import type { ImageService } from '../device/services';
import { readData, type Api } from './client';

const UPLOAD_PATH_PREFIX = '/uploads/';

/** Returns the upload at `uri` as a data URI. Uploads are immutable, so each is fetched once. */
export async function loadUploadedImage(
  api: Api,
  images: ImageService,
  uri: string,
): Promise<string> {
  const id = uri.slice(UPLOAD_PATH_PREFIX.length);
  const cachedImage = await images.readCachedImage(id);
  if (cachedImage) return cachedImage;
  const { dataUri } = await readData(api.GET('/uploads/{id}', { params: { path: { id } } }));
  await images.writeCachedImage(id, dataUri);
  return dataUri;
}

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ensureImageDirectory } from './directories';
import type { ImageService } from './services';

/** At this size even an incompressible PNG stays under the request limit. */
const MAX_IMAGE_SIDE_PX = 800;

export const deviceImages: ImageService = {
  async pickImage() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > MAX_IMAGE_SIDE_PX) {
      context.resize(
        asset.width > asset.height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX },
      );
    }
    const image = await context.renderAsync();
    // PNG keeps the transparency of a logo.
    const saved = await image.saveAsync({ format: SaveFormat.PNG });
    const file = new File(saved.uri);
    const base64 = await file.base64();
    file.delete();
    return base64;
  },

  async readCachedImage(key) {
    const file = new File(ensureImageDirectory(), key);
    return file.exists ? file.text() : null;
  },

  async writeCachedImage(key, dataUri) {
    new File(ensureImageDirectory(), key).write(dataUri);
  },
};

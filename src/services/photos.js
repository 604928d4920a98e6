import { Image } from 'react-native-compressor';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

// Not the cache directory, which the system may empty before the photo is uploaded.
const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/outbox-photos`;

function getFilePath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

async function getPhotoUri(photoId) {
  const path = getFilePath(photoId);
  return (await RNFS.exists(path)) ? `file://${path}` : null;
}

export function createPhotos() {
  return {
    /** Resolves to a URI, or null if the member cancels. A denial rejects with `code: 'permission'`. */
    async pickPhoto() {
      const { assets, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'photo',
      });
      if (errorCode) {
        throw Object.assign(new Error(errorMessage), { code: errorCode });
      }
      return assets?.[0]?.uri ?? null;
    },

    /** Resolves to the URI of a temporary JPEG. */
    async compressPhoto(uri) {
      const compressedUri = await Image.compress(uri, {
        compressionMethod: 'manual',
        maxWidth: MAX_EDGE_PIXELS,
        maxHeight: MAX_EDGE_PIXELS,
        quality: JPEG_QUALITY,
        output: 'jpg',
      });
      // Android returns `file:/path`, which react-native-fs does not read as a path.
      return compressedUri.replace(/^file:\/+/, 'file:///');
    },

    async storePhoto(photoId, temporaryUri) {
      await RNFS.mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
      await RNFS.moveFile(temporaryUri, getFilePath(photoId));
    },

    /** Resolves to null if the photo is not stored. */
    getPhotoUri,

    /** Resolves to the value to append to a FormData, or null if the photo is not stored. */
    async getFormPart(photoId) {
      const uri = await getPhotoUri(photoId);
      return uri && { uri, name: 'photo.jpg', type: 'image/jpeg' };
    },

    async deletePhoto(photoId) {
      if (await getPhotoUri(photoId)) {
        await RNFS.unlink(getFilePath(photoId));
      }
    },
  };
}

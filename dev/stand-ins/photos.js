import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDocumentPickerStandIn } from './documentPicker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

function getStorageKey(photoId) {
  return `stand-in:photo:${photoId}`;
}

function getPhotoUri(photoId) {
  return AsyncStorage.getItem(getStorageKey(photoId));
}

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Uses the browser's file chooser and a canvas. Stored photos are data URLs, which survive a reload. */
export function createPhotosStandIn() {
  return {
    async pickPhoto() {
      const file = await createDocumentPickerStandIn().pickFile();
      return file && URL.createObjectURL(file.formPart);
    },

    async compressPhoto(uri) {
      const image = await createImageBitmap(await fetchBlob(uri));
      const longEdge = Math.max(image.width, image.height);
      const scale = Math.min(1, MAX_EDGE_PIXELS / longEdge);
      const canvas = document.createElement('canvas');
      canvas.width = Math.round(image.width * scale);
      canvas.height = Math.round(image.height * scale);
      canvas
        .getContext('2d')
        .drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    },

    storePhoto: (photoId, uri) =>
      AsyncStorage.setItem(getStorageKey(photoId), uri),

    getPhotoUri,

    async getFormPart(photoId) {
      const uri = await getPhotoUri(photoId);
      return uri && fetchBlob(uri);
    },

    deletePhoto: photoId => AsyncStorage.removeItem(getStorageKey(photoId)),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';
import { createHttpClient } from '../api/httpClient';
import { createBilling } from './billing';
import { createBrowser } from './browser';
import { Camera } from './Camera';
import { DatePicker } from './DatePicker';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { createIdentity } from './identity';
import { createLinks } from './links';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { createPermissions } from './permissions';
import { createPhotos } from './photos';
import { createPush } from './push';
import { createReminders } from './reminders';
import { createSecureStorage } from './secureStorage';

/** Builds the device capabilities that screens get from `useServices()`. */
export function createNativeServices({ apiUrl, legalUrls }) {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    openSocket: options => io(apiUrl, options),
    storage: AsyncStorage,
    billing: createBilling(),
    browser: createBrowser({ legalUrls }),
    documentPicker: createDocumentPicker(),
    files: createFiles({ apiUrl }),
    identity: createIdentity(),
    links: createLinks(),
    network: createNetwork(),
    permissions: createPermissions(),
    photos: createPhotos(),
    push: createPush(),
    reminders: createReminders(),
    secureStorage: createSecureStorage(),
    Camera,
    DatePicker,
    PdfView,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHttpClient } from '../../src/api/httpClient';
import { createBillingStandIn } from './billing';
import { createBrowserStandIn } from './browser';
import { CameraStandIn } from './Camera';
import { DatePickerStandIn } from './DatePicker';
import { createDocumentPickerStandIn } from './documentPicker';
import { createFilesStandIn } from './files';
import { createIdentityStandIn } from './identity';
import { createLinksStandIn } from './links';
import { createNetworkStandIn } from './network';
import { PdfViewStandIn } from './PdfView';
import { createPermissionsStandIn } from './permissions';
import { createPhotosStandIn } from './photos';
import { createPushStandIn } from './push';
import { createRemindersStandIn } from './reminders';
import { createSecureStorageStandIn } from './secureStorage';

/** Builds the services for the browser preview and Jest. The caller adds `openSocket`. */
export function createStandInServices({ apiUrl, initialUrl = null }) {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    storage: AsyncStorage,
    billing: createBillingStandIn({ apiUrl }),
    browser: createBrowserStandIn(),
    documentPicker: createDocumentPickerStandIn(),
    files: createFilesStandIn({ apiUrl }),
    identity: createIdentityStandIn({ apiUrl }),
    links: createLinksStandIn({ initialUrl }),
    network: createNetworkStandIn(),
    permissions: createPermissionsStandIn(),
    photos: createPhotosStandIn(),
    push: createPushStandIn(),
    reminders: createRemindersStandIn(),
    secureStorage: createSecureStorageStandIn(),
    Camera: CameraStandIn,
    DatePicker: DatePickerStandIn,
    PdfView: PdfViewStandIn,
  };
}

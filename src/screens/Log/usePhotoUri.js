import { useEffect, useState } from 'react';
import { useDownloadFileMutation } from '../../api/files';
import { getPhotoPath } from '../../api/logs';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';

/** Returns the URI of an entry's photo, from device storage or else the server. Null until it loads. */
export function usePhotoUri(entryId, photoId) {
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const [downloadFile] = useDownloadFileMutation();
  const [photo, setPhoto] = useState(null);
  const uri = photo && photo.id === photoId ? photo.uri : null;

  useEffect(() => {
    if (!photoId || uri) {
      return;
    }
    async function loadUri() {
      const localUri = await photos.getPhotoUri(photoId);
      if (localUri || !isOnline) {
        return localUri;
      }
      const path = getPhotoPath({ id: entryId, photoId });
      const { data } = await downloadFile({ path, fileName: `${photoId}.jpg` });
      return data?.uri;
    }
    loadUri().then(
      loadedUri => loadedUri && setPhoto({ id: photoId, uri: loadedUri }),
    );
  }, [downloadFile, entryId, isOnline, photoId, photos, uri]);

  return uri;
}

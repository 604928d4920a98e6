import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDownloadFileMutation } from '../../api/files';
import { getPhotoPath } from '../../api/logs';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';
import { selectOutboxItems } from '../../store/outbox';

/** Returns the URI of an entry's photo, from device storage or else the server. Null until it loads. */
export function usePhotoUri(entryId, photoId) {
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const isLocal = useSelector(state =>
    selectOutboxItems(state).some(item => item.localPhotoId === photoId),
  );
  const [downloadFile] = useDownloadFileMutation();
  const [photo, setPhoto] = useState(null);
  const uri = photo && photo.id === photoId ? photo.uri : null;

  useEffect(() => {
    if (!photoId || uri || !(isLocal || isOnline)) {
      return;
    }
    async function loadUri() {
      if (isLocal) {
        return photos.getPhotoUri(photoId);
      }
      const path = getPhotoPath({ id: entryId, photoId });
      const { data } = await downloadFile({ path, fileName: `${photoId}.jpg` });
      return data?.uri;
    }
    loadUri().then(
      loadedUri => loadedUri && setPhoto({ id: photoId, uri: loadedUri }),
    );
  }, [downloadFile, entryId, isLocal, isOnline, photoId, photos, uri]);

  return uri;
}

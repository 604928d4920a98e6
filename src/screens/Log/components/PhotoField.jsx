import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { v4 as createId } from 'uuid';
import { Button, Field, IconButton, Notice } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useServices } from '../../../context/ServicesContext';
import { usePhotoUri } from '../usePhotoUri';
import { PhotoCapture } from './PhotoCapture';

function PhotoPreview({ entryId, photo, onRemove }) {
  const { t } = useTranslation('log');
  const { tw, colors } = useAppTheme();
  const savedUri = usePhotoUri(entryId, photo.draftUri ? null : photo.id);
  const uri = photo.draftUri ?? savedUri;
  return (
    <View
      style={tw`h-48 items-center justify-center overflow-hidden rounded-2xl bg-border`}
    >
      <ImageIcon size={32} color={colors.muted} />
      {uri && (
        <Image
          alt={t('photo.alt')}
          aria-label={t('photo.alt')}
          source={{ uri }}
          style={tw`absolute inset-0`}
        />
      )}
      <IconButton
        icon={X}
        label={t('photo.remove')}
        style={tw`absolute right-2 top-2`}
        onPress={onRemove}
      />
    </View>
  );
}

/** The form's `photo` is null, `{ id }` for a saved photo, or `{ id, draftUri }` for a new one. */
export function PhotoField({ control, entryId }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  const { permissions, photos } = useServices();
  const { field } = useController({ control, name: 'photo' });
  const [status, setStatus] = useState('idle');

  async function attachPhoto(getUri) {
    setStatus('preparing');
    try {
      const uri = await getUri();
      if (uri) {
        const draftUri = await photos.compressPhoto(uri);
        field.onChange({ id: createId(), draftUri });
      }
      setStatus('idle');
    } catch (error) {
      setStatus(error.code === 'permission' ? 'denied' : 'failed');
    }
  }

  const buttonProps = {
    variant: 'secondary',
    disabled: status === 'preparing',
    style: tw`flex-1`,
  };
  return (
    <Field
      label={t('fields.photo')}
      error={status === 'failed' ? t('errors.photo_unreadable') : undefined}
    >
      {field.value ? (
        <PhotoPreview
          entryId={entryId}
          photo={field.value}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <View style={tw`flex-row gap-3`}>
          <Button
            {...buttonProps}
            icon={CameraIcon}
            label={t('photo.take')}
            onPress={() => setStatus('capturing')}
          />
          <Button
            {...buttonProps}
            icon={ImageIcon}
            label={t('photo.choose')}
            onPress={() => attachPhoto(photos.pickPhoto)}
          />
        </View>
      )}
      {status === 'denied' && (
        <Notice
          tone="warning"
          message={t('photo.libraryReason')}
          action={{
            label: t('camera.openSettings'),
            onPress: () => permissions.openSettings(),
          }}
        />
      )}
      {status === 'capturing' && (
        <PhotoCapture
          onCapture={uri => attachPhoto(() => uri)}
          onClose={() => setStatus('idle')}
        />
      )}
    </Field>
  );
}

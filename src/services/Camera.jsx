import { useImperativeHandle, useRef } from 'react';
import { Camera as NativeCamera, CameraType } from 'react-native-camera-kit';

/**
 * The back camera's preview. With `onReadCode(text)` it scans QR codes.
 * `ref.current.capturePhoto()` resolves to the URI of a temporary file.
 */
export function Camera({ ref, onReadCode, isTorchOn = false, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => (await cameraRef.current.capture()).uri,
  }));

  return (
    <NativeCamera
      ref={cameraRef}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode={Boolean(onReadCode)}
      allowedBarcodeTypes={['qr']}
      onReadCode={event => onReadCode?.(event.nativeEvent.codeStringValue)}
      style={style}
    />
  );
}

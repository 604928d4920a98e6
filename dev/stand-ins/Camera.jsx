import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { TextField } from '../../src/components';

const PLATE_CIRCLES = [
  { color: '#F8FAFC', x: 1200, y: 900, radius: 760 },
  { color: '#4D9B55', x: 980, y: 760, radius: 300 },
  { color: '#F08A5D', x: 1440, y: 920, radius: 280 },
  { color: '#F6D365', x: 1080, y: 1220, radius: 190 },
];

/** Draws a plate, larger than the upload limit so that compression has an effect. */
async function drawPhoto() {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: 2400, height: 1800 });
  const context = canvas.getContext('2d');
  context.fillStyle = '#B08968';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const { color, x, y, radius } of PLATE_CIRCLES) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.toDataURL('image/jpeg');
}

/** Submitting the text field simulates a scan of that text. */
export function CameraStandIn({ ref, onReadCode, style }) {
  useImperativeHandle(ref, () => ({ capturePhoto: drawPhoto }));
  return (
    <View style={[style, { backgroundColor: '#1F2937', padding: 12 }]}>
      {onReadCode && (
        <TextField
          hidesLabel
          label="Scanned text"
          placeholder="Preview: paste a code and press Enter"
          onSubmitEditing={event => onReadCode(event.nativeEvent.text)}
        />
      )}
    </View>
  );
}

import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

/** Shows the PDF in the browser's own viewer. */
export function PdfViewStandIn({ uri, label, style }) {
  return (
    <View aria-label={label} role="document" style={style}>
      <iframe
        title={label}
        src={`${uri}#toolbar=0&view=FitH`}
        style={FRAME_STYLE}
      />
    </View>
  );
}

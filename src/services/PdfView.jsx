import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Shows the local PDF at `uri`. */
export function PdfView({ uri, label, onError, style }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}

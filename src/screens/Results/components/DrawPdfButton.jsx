import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ListCard, ListRow } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';

/** Opens the draw's PDF, or a choice if it has several. */
export function DrawPdfButton({ draw: { collectedOn, documents } }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openDocument({ path }) {
    setIsChoosing(false);
    const title = t('draw.pdfTitle', { date: formatShortDate(collectedOn) });
    navigation.navigate('PdfViewer', { path, title });
  }

  return (
    <>
      <Button
        variant="link"
        size="small"
        icon={FileText}
        label={t('draw.pdf')}
        aria-label={t('draw.openPdf')}
        onPress={() =>
          documents.length > 1
            ? setIsChoosing(true)
            : openDocument(documents[0])
        }
        style={tw`-my-3 -mr-1 gap-1`}
      />
      <BottomSheet
        isOpen={isChoosing}
        title={t('draw.documents')}
        onClose={() => setIsChoosing(false)}
      >
        <ListCard>
          {documents.map(document => (
            <ListRow
              key={document.path}
              icon={FileText}
              title={t(`draw.${document.kind}`)}
              subtitle={document.name}
              onPress={() => openDocument(document)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}

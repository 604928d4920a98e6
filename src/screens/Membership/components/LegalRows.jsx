import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useServices } from '../../../context/ServicesContext';

const PAGE_ICONS = { terms: FileText, privacyPolicy: ShieldCheck };

/** Both stores require these links on a subscription offer. */
export function LegalRows() {
  const { t } = useTranslation('membership');
  const { browser } = useServices();
  const { showError } = useFlashMessage();

  return (
    <>
      <SectionHeader variant="overline" title={t('legal.title')} />
      <ListCard>
        {Object.entries(PAGE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            tone="neutral"
            title={t(`legal.${name}`)}
            onPress={() => browser.openLegalPage(name).catch(showError)}
          />
        ))}
      </ListCard>
    </>
  );
}

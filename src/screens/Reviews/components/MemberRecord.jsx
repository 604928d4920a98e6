import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../../components';
import {
  listDailyFacts,
  listMedicationFacts,
  listProfileFacts,
  listWearableFacts,
} from '../memberFacts';
import { appendCount } from '../reviewText';
import { FactList } from './FactList';
import { LabList } from './LabList';

export function MemberRecord({ member }) {
  const { t } = useTranslation('reviews');
  const [tab, setTab] = useState('labs');
  const medicationCount = member.profile.medications?.length;
  const factsByTab = {
    medications: listMedicationFacts(member),
    profile: listProfileFacts(member),
    daily: listDailyFacts(member),
    wearables: listWearableFacts(member),
  };
  const factTabs = Object.keys(factsByTab).filter(
    name => factsByTab[name].length > 0,
  );

  function formatTabLabel(name) {
    const label = t(`record.tabs.${name}`);
    return name === 'medications' ? appendCount(label, medicationCount) : label;
  }

  return (
    <>
      <ChipBar
        value={tab}
        onChange={setTab}
        options={['labs', ...factTabs].map(name => ({
          value: name,
          label: formatTabLabel(name),
        }))}
      />
      {tab === 'labs' ? (
        <LabList labs={member.labs} />
      ) : (
        <FactList facts={factsByTab[tab]} />
      )}
    </>
  );
}

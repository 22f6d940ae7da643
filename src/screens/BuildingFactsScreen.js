import { useState } from 'react';

import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import FactDetail from '../components/facts/FactDetail';
import TowerDiagram from '../components/facts/TowerDiagram';
import SectionLabel from '../components/SectionLabel';
import { HIGHEST_LEVEL, OBSERVATION_LEVEL } from '../config/tower';
import { useContent } from '../hooks/useContent';
import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import { containsLevel } from '../utils/levels';

const CONTENT_TYPES = ['building-facts'];

export default function BuildingFactsScreen() {
  const { t } = useLocale();
  const { haptics } = useServices();
  const facts = useContent('building-facts');
  const [selectedId, setSelectedId] = useState(null);
  const selectedFact =
    facts.find(({ id }) => id === selectedId) ??
    facts.find((fact) => containsLevel(fact, OBSERVATION_LEVEL)) ??
    facts[0];

  function selectFact({ id }) {
    haptics.signalSelection();
    setSelectedId(id);
  }

  return (
    <ContentScreen
      title={t('facts.title')}
      contentTypes={CONTENT_TYPES}
      footer={selectedFact && <FactDetail fact={selectedFact} />}
    >
      {selectedFact ? (
        <>
          <SectionLabel>{t('facts.summary', { total: HIGHEST_LEVEL })}</SectionLabel>
          <TowerDiagram facts={facts} selectedFact={selectedFact} onSelect={selectFact} />
        </>
      ) : (
        <ComingSoon icon="business-outline" />
      )}
    </ContentScreen>
  );
}

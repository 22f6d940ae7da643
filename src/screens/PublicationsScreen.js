import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import PeriodicalCard from '../components/publications/PeriodicalCard';
import { useLocale } from '../hooks/useLocale';
import { PUBLICATION_CONTENT_TYPES, usePeriodicals } from '../hooks/usePublications';

export default function PublicationsScreen() {
  const { t } = useLocale();
  const periodicals = usePeriodicals();
  return (
    <ContentScreen title={t('publications.title')} contentTypes={PUBLICATION_CONTENT_TYPES}>
      {periodicals.length === 0 && <ComingSoon icon="book-outline" />}
      {periodicals.map((periodical) => (
        <PeriodicalCard key={periodical.id} periodical={periodical} />
      ))}
    </ContentScreen>
  );
}

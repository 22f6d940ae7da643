import { Fragment } from 'react';
import { useSelector } from 'react-redux';

import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import RowCard from '../components/RowCard';
import SectionLabel from '../components/SectionLabel';
import { DESTINATION_ICONS } from '../config/icons';
import { useLocale } from '../hooks/useLocale';
import { selectRouteEntries } from '../store/routeSelectors';
import { formatRouteEntry } from '../utils/formatters';
import { groupRouteEntries } from '../utils/routeEntries';

const CONTENT_TYPES = ['destinations', 'lobby-zones', 'routes'];

export default function RouteListScreen({ navigation }) {
  const locale = useLocale();
  const { t, localize } = locale;
  const sections = groupRouteEntries(useSelector(selectRouteEntries));

  return (
    <ContentScreen title={t('routes.title')} contentTypes={CONTENT_TYPES}>
      <RowCard
        isHighlighted
        icon="keypad-outline"
        title={t('routes.finder.title')}
        subtitle={t('routes.finder.invitation')}
        onPress={() => navigation.navigate('LobbyFinder')}
      />
      {sections.length === 0 && <ComingSoon icon="footsteps-outline" />}
      {sections.map(({ group, entries }) => (
        <Fragment key={group}>
          <SectionLabel>{t(`routes.groups.${group}`)}</SectionLabel>
          <ListGroup>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                icon={DESTINATION_ICONS[entry.kind]}
                title={localize(entry.name)}
                subtitle={formatRouteEntry(entry, locale)}
                onPress={() => navigation.navigate('RouteDetail', entry.params)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ContentScreen>
  );
}

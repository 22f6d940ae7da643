import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Button from '../components/Button';
import ComingSoon from '../components/ComingSoon';
import ContentScreen from '../components/ContentScreen';
import StepFreeWarning from '../components/routes/StepFreeWarning';
import StepViewer from '../components/routes/StepViewer';
import RowCard from '../components/RowCard';
import SaveButton from '../components/SaveButton';
import ShareButton from '../components/ShareButton';
import Unavailable from '../components/Unavailable';
import { useContentRecord } from '../hooks/useContent';
import { useIndoorRoute } from '../hooks/useIndoorRoute';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import { layout } from '../styles/layout';

const CONTENT_TYPES = ['routes', 'destinations', 'lobby-zones'];

/** Takes one of the params `routeId`, `destinationId` and `zoneId`. */
export default function RouteDetailScreen({ navigation, route: { params = {} } }) {
  const { t, localize } = useLocale();
  const { haptics } = useServices();
  const destination = useContentRecord('destinations', params.destinationId);
  const zone = useContentRecord('lobby-zones', params.zoneId);
  const target = destination ?? zone;
  const routeId = params.routeId ?? target?.routeId;
  const { route, isStepFreeMissing } = useIndoorRoute(routeId);
  const scrollRef = useRef(null);
  const [position, setPosition] = useState({ routeId: null, index: 0 });
  useKeepAwake(Boolean(route));

  const name = target?.name ?? route?.title;
  const title = name ? localize(name) : t('routes.title');
  if (!route?.steps.length) {
    return (
      <ContentScreen title={title} contentTypes={CONTENT_TYPES}>
        {name ? <ComingSoon icon="footsteps-outline" /> : <Unavailable icon="footsteps-outline" />}
      </ContentScreen>
    );
  }

  // A link can replace the route, and an editor can remove steps, while the screen is open.
  const activeIndex = position.routeId === route.id ? Math.min(position.index, route.steps.length - 1) : 0;

  function showStep(index) {
    haptics.signalSelection();
    setPosition({ routeId: route.id, index });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function finishRoute() {
    haptics.signalSuccess();
    navigation.popToTop();
  }

  return (
    <ContentScreen
      title={title}
      contentTypes={CONTENT_TYPES}
      scrollRef={scrollRef}
      actions={<SaveButton refType="route" refId={routeId} title={name} />}
      footer={
        <StepButtons
          activeIndex={activeIndex}
          stepCount={route.steps.length}
          onSelect={showStep}
          onFinish={finishRoute}
        />
      }
    >
      {isStepFreeMissing && <StepFreeWarning />}
      <StepViewer steps={route.steps} activeIndex={activeIndex} onSelect={showStep} />
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrappingRow]}>
          <AppText variant="caption">{t('routes.startsAt', { start: localize(route.startLabel) })}</AppText>
          {route.stepFree && <Badge tone="info" icon="accessibility" label={t('routes.stepFree')} />}
        </View>
        <ShareButton
          name={title}
          guidePath={destination ? `destinations/${destination.id}` : `routes/${routeId}`}
        />
      </View>
      {destination && (
        <RowCard
          icon="navigate-outline"
          title={t('common.takeMeThere')}
          subtitle={t('routes.takeMeThereHint')}
          onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
        />
      )}
    </ContentScreen>
  );
}

function StepButtons({ activeIndex, stepCount, onSelect, onFinish }) {
  const { t } = useLocale();
  const isLastStep = activeIndex === stepCount - 1;
  return (
    <>
      <Button
        variant="secondary"
        icon="chevron-back"
        label={t('routes.previous')}
        disabled={activeIndex === 0}
        onPress={() => onSelect(activeIndex - 1)}
        style={styles.previous}
      />
      <Button
        label={t(isLastStep ? 'routes.finish' : 'routes.next')}
        trailingIcon={isLastStep ? 'checkmark' : 'chevron-forward'}
        onPress={isLastStep ? onFinish : () => onSelect(activeIndex + 1)}
        style={styles.next}
      />
    </>
  );
}

const styles = StyleSheet.create({
  previous: { flexGrow: 1 },
  next: { flexGrow: 5 },
});

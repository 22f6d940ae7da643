import { useWatch } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import LocalizedField from '../inputs/LocalizedField';
import RouteField from '../inputs/RouteField';
import StepsField from '../inputs/StepsField';
import SwitchField from '../inputs/SwitchField';

export default function RouteFields() {
  const { t } = useLocale();
  const [isStepFree, alternativeId] = useWatch({ name: ['stepFree', 'stepFreeRouteId'] });
  return (
    <>
      <LocalizedField name="title" />
      <LocalizedField name="startLabel" />
      <StepsField />
      <SectionLabel>{t('editor.sections.access')}</SectionLabel>
      <SwitchField name="stepFree" hint={t('editor.hints.stepFree')} />
      {(!isStepFree || Boolean(alternativeId)) && (
        <RouteField name="stepFreeRouteId" hint={t('editor.hints.stepFreeRouteId')} />
      )}
    </>
  );
}

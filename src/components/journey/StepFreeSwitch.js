import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { selectPrefersStepFree, settingsChanged } from '../../store/settingsSlice';
import ListGroup from '../ListGroup';
import SwitchRow from '../SwitchRow';

/** The app's one step-free setting, at hand where it changes the route. */
export default function StepFreeSwitch() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <ListGroup>
      <SwitchRow
        title={t('journey.stepFreeSetting')}
        subtitle={t('journey.stepFreeHint')}
        value={useSelector(selectPrefersStepFree)}
        onChange={(prefersStepFree) => dispatch(settingsChanged({ prefersStepFree }))}
      />
    </ListGroup>
  );
}

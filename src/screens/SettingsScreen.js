import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import appConfig from '../../app.json';
import AppText from '../components/AppText';
import ListGroup from '../components/ListGroup';
import DownloadsRow from '../components/publications/DownloadsRow';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import SectionLabel from '../components/SectionLabel';
import SegmentedControl from '../components/SegmentedControl';
import SwitchRow from '../components/SwitchRow';
import Touchable from '../components/Touchable';
import { useLocale } from '../hooks/useLocale';
import { selectPrefersStepFree, selectThemeMode, settingsChanged } from '../store/settingsSlice';
import { sizes, spacing } from '../styles/metrics';

const THEME_ICONS = { day: 'sunny-outline', night: 'moon-outline', auto: 'time-outline' };

/** Each language is named in itself, so that a reader of the other one can find it. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '繁體中文' },
];

export default function SettingsScreen({ navigation }) {
  const { t, language } = useLocale();
  const dispatch = useDispatch();
  const themeMode = useSelector(selectThemeMode);
  const prefersStepFree = useSelector(selectPrefersStepFree);
  const openEditorSignIn = () => navigation.navigate('EditorSignIn');

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SectionLabel>{t('settings.theme')}</SectionLabel>
        <SegmentedControl
          isStacked
          label={t('settings.theme')}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.themeModes.${value}`),
          }))}
          value={themeMode}
          onChange={(value) => dispatch(settingsChanged({ themeMode: value }))}
        />
        <AppText variant="caption">{t('settings.themeHint')}</AppText>

        <SectionLabel>{t('settings.language')}</SectionLabel>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => dispatch(settingsChanged({ language: value }))}
        />

        <SectionLabel>{t('settings.access')}</SectionLabel>
        <ListGroup>
          <SwitchRow
            icon="accessibility-outline"
            title={t('settings.stepFree')}
            subtitle={t('settings.stepFreeHint')}
            value={prefersStepFree}
            onChange={(value) => dispatch(settingsChanged({ prefersStepFree: value }))}
          />
        </ListGroup>

        <SectionLabel>{t('settings.storage')}</SectionLabel>
        <ListGroup>
          <DownloadsRow />
        </ListGroup>

        <Touchable
          onLongPress={openEditorSignIn}
          accessibilityActions={[{ name: 'editorSignIn', label: t('settings.staffSignIn') }]}
          onAccessibilityAction={openEditorSignIn}
          style={styles.version}
        >
          <AppText variant="caption" color="onSurfaceSubtle">
            {t('settings.version', { version: appConfig.expo.version })}
          </AppText>
        </Touchable>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { isUrgentNotice } from '../../utils/notices';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';

const SEVERITY_STYLES = {
  info: { icon: 'megaphone-outline', tone: 'neutral' },
  warning: { icon: 'alert-circle-outline', tone: 'primary' },
  critical: { icon: 'warning', tone: 'error' },
};

const LONG_BODY_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 2;

export default function NoticeBanner({ notice }) {
  const { t, localize } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFocused = useIsFocused();
  const suspendedLineNames = useContent('shuttle-lines')
    .filter((line) => notice.suspendedLineIds.includes(line.id))
    .map((line) => localize(line.name));
  const title = localize(notice.title);
  const body = localize(notice.body);
  const isCollapsible = body.length > LONG_BODY_LENGTH;
  useAnnouncement(isFocused && isUrgentNotice(notice) ? title : null);

  return (
    <Banner {...(SEVERITY_STYLES[notice.severity] ?? SEVERITY_STYLES.info)} title={title}>
      <AppText
        variant="caption"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {body}
      </AppText>
      {suspendedLineNames.length > 0 && (
        <AppText variant="strong" style={styles.suspendedLines}>
          {t('notices.suspendedLines', { lines: suspendedLineNames.join(t('notices.listSeparator')) })}
        </AppText>
      )}
      {isCollapsible && (
        <Button
          variant="text"
          label={t(isExpanded ? 'notices.readLess' : 'notices.readMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  suspendedLines: { marginTop: 4 },
  toggle: { alignSelf: 'flex-start', marginTop: -8, marginBottom: -10 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import { radii } from '../styles/metrics';
import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';
import Sheet from './Sheet';

/** Opens a sheet with the guest link to `guidePath`, such as "levels/55", as a QR code and as text. */
export default function ShareButton({ guidePath, name, isLarge }) {
  const { t } = useLocale();
  const { apiUrl, links } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const url = `${apiUrl}/guide/${guidePath}`;

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('routes.share.open')}
        isLarge={isLarge}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('routes.share.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              icon="share-outline"
              label={t('routes.share.send')}
              onPress={() => links.shareText(t('routes.share.message', { name, url }))}
            />
          }
        >
          <View accessible role="img" aria-label={t('routes.share.qrCode', { name })} style={styles.code}>
            <QRCode value={url} size={216} quietZone={20} />
          </View>
          <AppText variant="subtitle" style={styles.centered}>
            {name}
          </AppText>
          <AppText variant="caption" style={styles.centered}>
            {t('routes.share.hint')}
          </AppText>
          <AppText selectable variant="caption" color="primary" style={styles.centered}>
            {url}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
  centered: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import FieldError from '../FieldError';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';

/** The progress or the error of an `upload` from useFileUpload; nothing while it is idle. */
export default function UploadProgress({ upload }) {
  const { t } = useLocale();
  if (!upload.isUploading) {
    return <FieldError message={upload.errorMessage} />;
  }
  return (
    <View style={layout.row}>
      <View style={styles.progress}>
        <AppText variant="caption" isTabular>
          {t('editor.files.progress', { percent: Math.round(upload.progress * 100) })}
        </AppText>
        <ProgressBar fraction={upload.progress} label={t('editor.files.uploading')} />
      </View>
      <IconButton icon="close" label={t('editor.files.cancel')} onPress={upload.resetUpload} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.small },
});

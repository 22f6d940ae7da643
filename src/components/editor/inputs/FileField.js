import { View } from 'react-native';

import { useFileField } from '../../../hooks/editor/useFileField';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { layout } from '../../../styles/layout';
import { radii, spacing } from '../../../styles/metrics';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';
import ServerImage from '../../ServerImage';
import UploadProgress from '../UploadProgress';
import FieldGroup from './FieldGroup';

/** The URL of an uploaded file: an optional `image`, or a required `pdf`. `isCompact` shows a thumbnail. */
export default function FileField({ name, kind = 'image', isCompact = false, label, spokenLabel, hint }) {
  const { t } = useLocale();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { url, isInvalid, upload, replaceFile, removeFile } = useFileField(name, kind, kind === 'pdf');
  const hasImage = kind === 'image' && Boolean(url);
  const hasThumbnail = hasImage && isCompact && !isTextLarge;
  const renderImage = (style) => <ServerImage path={url} fallbackIcon="image-outline" style={style} />;
  const iconProps = url ? { icon: 'checkmark', tone: 'success' } : { icon: 'cloud-upload-outline' };
  const title = label ?? t(`editor.fields.${name}`);
  const action = t(`editor.files.${kind}.${url ? 'replace' : 'add'}`);

  return (
    <FieldGroup names={[name]} hint={hint}>
      <View style={[styles.frame, !url && styles.empty, isInvalid && styles.invalid]}>
        {hasImage && !hasThumbnail && renderImage(styles.image)}
        <View style={[layout.row, styles.controls]}>
          <ListRow
            {...(hasThumbnail ? { leading: renderImage(styles.thumbnail) } : iconProps)}
            title={title}
            subtitle={action}
            aria-label={`${spokenLabel ?? title}: ${action}`}
            hasChevron={false}
            disabled={upload.isUploading}
            onPress={replaceFile}
            style={layout.fill}
          />
          {hasImage && (
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('editor.form.remove', { label: spokenLabel ?? title })}
              onPress={removeFile}
            />
          )}
        </View>
      </View>
      <UploadProgress upload={upload} />
    </FieldGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  empty: { borderStyle: 'dashed' },
  invalid: { borderColor: colors.error },
  image: { aspectRatio: 16 / 9 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.badge },
  controls: { paddingHorizontal: spacing.gap },
}));

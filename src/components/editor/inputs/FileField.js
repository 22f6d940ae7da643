import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useFileUpload } from '../../../hooks/editor/useFileUpload';
import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { layout } from '../../../styles/layout';
import { radii, spacing } from '../../../styles/metrics';
import IconButton from '../../IconButton';
import IconTile from '../../IconTile';
import ListRow from '../../ListRow';
import ServerImage from '../../ServerImage';
import UploadProgress from '../UploadProgress';
import FieldGroup from './FieldGroup';

/** The URL of an uploaded file: an optional `image`, or a required `pdf`. */
export default function FileField({ name, kind = 'image', label, spokenLabel, hint }) {
  const { t } = useLocale();
  const styles = useStyles();
  const upload = useFileUpload(kind);
  const isRequired = kind === 'pdf';

  function validateFile(url) {
    if (upload.isUploading) {
      return t('editor.files.waitForUpload');
    }
    return Boolean(url) || !isRequired || t('editor.files.required');
  }

  const { field, fieldState } = useController({ name, rules: { validate: validateFile } });
  // A step that is reordered during its upload changes `name`, and with it `field.onChange`.
  const onChangeRef = useRef(null);
  useEffect(() => {
    onChangeRef.current = field.onChange;
  });

  async function replaceFile() {
    const file = await upload.uploadPickedFile();
    if (file) {
      onChangeRef.current(file.url);
    }
  }

  const title = label ?? t(`editor.fields.${name}`);
  const action = t(`editor.files.${kind}.${field.value ? 'replace' : 'add'}`);
  return (
    <FieldGroup names={upload.errorMessage ? [] : [name]} hint={upload.errorMessage ? null : hint}>
      <View style={[styles.frame, !field.value && styles.empty, fieldState.invalid && styles.invalid]}>
        {kind === 'image' && Boolean(field.value) && (
          <ServerImage path={field.value} fallbackIcon="image-outline" style={styles.image} />
        )}
        <View style={[layout.row, styles.controls]}>
          <ListRow
            title={title}
            subtitle={action}
            aria-label={`${spokenLabel ?? title}: ${action}`}
            leading={
              <IconTile
                icon={field.value ? 'checkmark' : 'cloud-upload-outline'}
                tone={field.value ? 'success' : 'primary'}
              />
            }
            hasChevron={false}
            disabled={upload.isUploading}
            onPress={replaceFile}
            style={layout.fill}
          />
          {Boolean(field.value) && !isRequired && (
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('editor.form.remove', { label: spokenLabel ?? title })}
              onPress={() => field.onChange(null)}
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
  controls: { paddingHorizontal: spacing.gap },
}));

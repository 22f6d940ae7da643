import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import IconButton from '../IconButton';

/** Opens the history of a type, or of one of its records. */
export default function HistoryButton({ contentType, recordId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="time-outline"
      color="primary"
      label={t('editor.history.title')}
      onPress={() => navigation.navigate('EditorHistory', { contentType, recordId })}
    />
  );
}

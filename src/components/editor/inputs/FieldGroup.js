import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/metrics';
import AppText from '../../AppText';
import FieldError from '../../FieldError';

/** Shows under `children` the first error of the form fields in `names`, or else `hint`. */
export default function FieldGroup({ names, hint, children }) {
  const { errors } = useFormState({ name: names });
  const message = names.map((name) => get(errors, name)?.message).find(Boolean);
  return (
    <View style={styles.group}>
      {children}
      <FieldError message={message} />
      {Boolean(hint) && !message && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
});

import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import FieldError from '../FieldError';

/** The error of a form that belongs to no single field. */
export default function FormError({ style }) {
  const message = useFormState().errors.root?.message;
  return (
    Boolean(message) && (
      <View style={style}>
        <FieldError message={message} />
      </View>
    )
  );
}

import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeError } from '../../utils/editor/errorMessages';
import { showRequestError } from '../../utils/editor/formErrors';
import { useLocale } from '../useLocale';

/** A form whose `submit` runs `sendRequest(values)` and shows its RequestError at the field that it names. */
export function useRequestForm(defaultValues, sendRequest) {
  const { t } = useLocale();
  const form = useForm({ defaultValues });

  async function sendValues(values) {
    // On a small phone the keyboard would cover the form's error.
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      showRequestError(form, error, describeError(error, t));
    }
  }

  return { form, submit: () => form.handleSubmit(sendValues)(), isSubmitting: form.formState.isSubmitting };
}

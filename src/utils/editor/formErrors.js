import { get } from 'react-hook-form';

/**
 * Shows `message` at the field of a RequestError, or as the form's root error if it names none of the form's.
 * Returns true in the first case. An error of a list's item, such as `suspendedLineIds.2`, goes to the list.
 */
export function showRequestError(form, error, message) {
  const name = error.field?.replace(/\.\d+$/, '');
  const isFieldError = Boolean(name) && get(form.getValues(), name) !== undefined;
  form.setError(isFieldError ? name : 'root', { message }, { shouldFocus: true });
  return isFieldError;
}

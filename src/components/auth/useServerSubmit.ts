import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { toFailure } from '../../services/api/errors';

/**
 * Returns the submit handler of a form that needs the server. A refusal whose code is in
 * `fieldsByErrorCode` appears beside that field; any other failure is rethrown for a toast.
 */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<string, FieldPath<Values>>>,
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();
  return async () => {
    await form.handleSubmit(async (values) => {
      try {
        await submit(values);
      } catch (error) {
        const field = fieldsByErrorCode[toFailure(error).code];
        if (!field) throw error;
        form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    })();
  };
}

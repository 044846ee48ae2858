import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, type ApiErrorCode, getErrorText } from '@app/api/errors';

/**
 * Returns an action that validates `form` and calls `send`. A refusal that
 * concerns an input, by the server's field errors or by `inputsByCode`, appears
 * beside that input. Any other failure rejects.
 */
export function createFormRequest<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  inputsByCode: Partial<Record<ApiErrorCode, Path<Values>>> = {},
): () => Promise<unknown> {
  function findInputName({
    code,
    fieldErrors,
  }: ApiError): Path<Values> | undefined {
    const [name] = Object.keys(fieldErrors);
    return name !== undefined && name in form.getValues()
      ? (name as Path<Values>)
      : inputsByCode[code];
  }

  return form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      const inputName = error instanceof ApiError && findInputName(error);
      if (!inputName) {
        throw error;
      }
      form.setError(inputName, { message: getErrorText(error) });
    }
  });
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useSubmittedForm } from '../shared/useSubmittedForm';
import { useDiscardGuard } from './useDiscardGuard';

interface Options<Input, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Whether the screen has unsaved input outside the schema's fields. */
  hasOtherChanges?: boolean;
  /** Resolves with the saved object, or with undefined if the user cancelled. */
  saveValues: (values: Output) => Promise<Result | undefined>;
  /** May navigate away. It is not called if the screen was closed during the request. */
  onSaved: (result: Result) => void;
}

/** `useSubmittedForm` for a screen that asks before unsaved changes are discarded. */
export function useGuardedForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Result extends object,
>({
  schema,
  defaultValues,
  hasOtherChanges = false,
  saveValues,
  onSaved,
}: Options<Input, Output, Result>) {
  const [result, setResult] = useState<Result>();
  const form = useSubmittedForm(schema, defaultValues, (values) =>
    saveValues(values).then(setResult),
  );
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard((isDirty || hasOtherChanges) && !result);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (result) handleSaved(result);
  }, [result]);
  return form;
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useDiscardGuard } from '../../../components';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { getChangedValues } from '../changedValues';

/**
 * A form over `storedValues` that submits only the changed fields. When `storedValues` changes,
 * unedited fields follow it and edited fields keep their input. `saveChanges` resolves with the
 * saved values, or with undefined if the user cancels.
 */
export function useEditForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  storedValues: NoInfer<Input>,
  saveChanges: (changes: Partial<Output>) => Promise<NoInfer<Input> | undefined>,
) {
  const defaultValues = storedValues as DefaultValues<Input>;
  const [savedValues, setSavedValues] = useState<Input>();
  const form = useSubmittedForm(schema, defaultValues, async (values) => {
    setSavedValues(await saveChanges(getChangedValues(schema.parse(storedValues), values)));
  });
  const { control, reset } = form;
  const { isDirty } = useFormState({ control });
  useDiscardGuard(isDirty);

  useEffect(() => {
    if (savedValues) reset(savedValues);
  }, [savedValues, reset]);

  const applyStoredValues = useEffectEvent(() => reset(storedValues, { keepDirtyValues: true }));
  const storedValuesKey = JSON.stringify(storedValues);
  useEffect(() => applyStoredValues(), [storedValuesKey]);

  return { ...form, isDirty };
}

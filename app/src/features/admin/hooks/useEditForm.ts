import { useEffect, useEffectEvent } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useDiscardGuard } from '../../../components';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { getChangedValues } from '../changedValues';

/**
 * A form over `storedValues` that submits only the changed fields. When `storedValues` changes,
 * unedited fields follow it and edited fields keep their input.
 */
export function useEditForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  storedValues: NoInfer<Input>,
  saveChanges: (changes: Partial<Output>) => Promise<NoInfer<Input> | undefined>,
) {
  const defaultValues = storedValues as DefaultValues<Input>;
  const form = useSubmittedForm(schema, defaultValues, async (values): Promise<void> => {
    const savedValues = await saveChanges(getChangedValues(schema.parse(storedValues), values));
    if (savedValues) form.reset(savedValues);
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const isDirty = Object.values(dirtyFields).flat().some(Boolean);
  useDiscardGuard(isDirty);

  const applyStoredValues = useEffectEvent(() =>
    form.reset(storedValues, { keepDirtyValues: true }),
  );
  const storedValuesKey = JSON.stringify(storedValues);
  useEffect(() => applyStoredValues(), [storedValuesKey]);

  return { ...form, isDirty };
}

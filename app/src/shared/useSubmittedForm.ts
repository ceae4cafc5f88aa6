import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';

/** A form that a schema checks and one call submits. A failure leaves what was typed in place. */
export function useSubmittedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  send: (values: Output) => Promise<unknown>,
) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: send, gcTime: 0 });
  const submit = () => void (isPending || handleSubmit((values) => mutate(values))());
  return { control, submit, reset, isSubmitting: isPending, error };
}

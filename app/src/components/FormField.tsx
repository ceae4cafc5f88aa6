import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusalCode, lengthOf } from '@kairan/contract';
import { Field, type FieldProps } from './ui';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shows a counter. Typing past it is an error to mend, so that pasted text is never cut. */
  limit?: number;
  optional?: boolean;
}

/** A field of a form that is checked by a schema of the contract. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  limit,
  optional,
  ...rest
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error?.message;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      labelNote={optional ? t('common.optional') : undefined}
      counter={limit ? `${lengthOf(value)}/${limit}` : undefined}
      error={
        problem && isRefusalCode(problem) ? t(`refusals.${problem}`, { replace: {} }) : problem
      }
      {...rest}
    />
  );
}

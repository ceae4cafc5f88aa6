import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { MailIcon } from '../../../components/ui';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormField<Values, Output>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon={MailIcon}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

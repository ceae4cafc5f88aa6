import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { EyeIcon, EyeOffIcon, IconButton, LockIcon } from '../../../components/ui';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      icon={LockIcon}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOffIcon : EyeIcon}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PEOPLE_LIMITS, type UserAttributes } from '@kairan/contract';
import { FormField } from '../../../components';
import { ChoiceCards, ShieldIcon, UserIcon } from '../../../components/ui';

interface Props<Values extends UserAttributes> {
  control: Control<Values>;
  isNameOptional?: boolean;
}

export function UserFields<Values extends UserAttributes>({
  control,
  isNameOptional,
}: Props<Values>) {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role' as FieldPath<Values> }).field;
  return (
    <>
      <FormField
        control={control}
        name={'displayName' as FieldPath<Values>}
        label={t('admin.fields.displayName')}
        limit={PEOPLE_LIMITS.nameLength}
        optional={isNameOptional}
        autoComplete="off"
      />
      <FormField
        control={control}
        name={'department' as FieldPath<Values>}
        label={t('admin.fields.department')}
        limit={PEOPLE_LIMITS.departmentLength}
        optional
      />
      <ChoiceCards<UserAttributes['role']>
        label={t('admin.fields.role')}
        value={role.value as UserAttributes['role']}
        onChange={role.onChange}
        choices={[
          {
            value: 'member',
            icon: UserIcon,
            title: t('admin.roles.member'),
            description: t('admin.roles.memberDescription'),
          },
          {
            value: 'admin',
            icon: ShieldIcon,
            title: t('admin.roles.admin'),
            description: t('admin.roles.adminDescription'),
          },
        ]}
      />
    </>
  );
}

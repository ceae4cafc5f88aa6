import { useTranslation } from 'react-i18next';
import { PEOPLE_LIMITS } from '@kairan/contract';
import { FailureNotice, FormField, Page, PageScroll } from '../../../components';
import { Button, MailIcon, Notice } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { IconEditor } from '../../files';
import { useProfileForm } from '../hooks/useProfileForm';

export function MyProfileScreen() {
  const { t } = useTranslation();
  const { email } = useMe();
  const form = useProfileForm();
  return (
    <Page
      title={t('settings.profile.title')}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <PageScroll>
        <IconEditor />
        <FormField
          control={form.control}
          name="displayName"
          label={t('settings.profile.displayName')}
          limit={PEOPLE_LIMITS.nameLength}
          autoComplete="name"
        />
        <FormField
          control={form.control}
          name="department"
          label={t('settings.profile.department')}
          limit={PEOPLE_LIMITS.departmentLength}
          optional
        />
        <Notice icon={MailIcon} text={t('settings.profile.signedInAs', { email })} />
      </PageScroll>
    </Page>
  );
}

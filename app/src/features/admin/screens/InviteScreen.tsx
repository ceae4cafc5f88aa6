import { useTranslation } from 'react-i18next';
import { FailureNotice, FormField, Page, PageScroll } from '../../../components';
import { Button, MailIcon } from '../../../components/ui';
import { UserFields } from '../components/UserFields';
import { useInviteForm } from '../hooks/useInviteForm';

export function InviteScreen() {
  const { t } = useTranslation();
  const form = useInviteForm();
  return (
    <Page
      title={t('admin.invite.title')}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <Button label={t('admin.invite.action')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <PageScroll>
        <FormField
          control={form.control}
          name="email"
          label={t('admin.fields.email')}
          hint={t('admin.invite.hint')}
          icon={MailIcon}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <UserFields control={form.control} isNameOptional />
      </PageScroll>
    </Page>
  );
}

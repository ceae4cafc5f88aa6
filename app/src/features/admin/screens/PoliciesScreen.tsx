import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FILE_GROUPS, MAX_FILE_SIZE_RANGE_MB, type FileGroup } from '@kairan/contract';
import { FailureNotice, FormField, Page, PageScroll } from '../../../components';
import {
  Button,
  Card,
  FileArchiveIcon,
  FileIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
  FilmIcon,
  GlobeIcon,
  ImageIcon,
  MenuRow,
  Section,
  type Icon,
} from '../../../components/ui';
import { usePoliciesForm } from '../hooks/usePoliciesForm';

const GROUP_ICONS: Record<FileGroup, Icon> = {
  image: ImageIcon,
  pdf: FileIcon,
  office: FileSpreadsheetIcon,
  text: FileTextIcon,
  archive: FileArchiveIcon,
  video: FilmIcon,
};

/** Returns `groups` with `toggledGroup` added or removed, in the order of `FILE_GROUPS`. */
function toggleGroup(groups: FileGroup[], toggledGroup: FileGroup): FileGroup[] {
  return FILE_GROUPS.filter((group) =>
    group === toggledGroup ? !groups.includes(group) : groups.includes(group),
  );
}

export function PoliciesScreen() {
  const { t } = useTranslation();
  const { control, submit, isDirty, isSubmitting, error } = usePoliciesForm();
  const contact = useController({ control, name: 'allowCrossContact' }).field;
  const fileTypes = useController({ control, name: 'allowedFileTypes' }).field;

  return (
    <Page
      title={t('admin.policies.title')}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t('common.save')}
            disabled={!isDirty}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <PageScroll>
        <Section
          title={t('admin.policies.contactTitle')}
          footnote={t('admin.policies.contactNote')}
        >
          <MenuRow
            variant="switch"
            icon={GlobeIcon}
            label={t('admin.policies.contact')}
            checked={contact.value}
            onPress={() => contact.onChange(!contact.value)}
          />
        </Section>
        <Card padded>
          <FormField
            control={control}
            name="maxFileSizeMB"
            label={t('admin.policies.maxFileSize')}
            hint={t('admin.policies.maxFileSizeHint', MAX_FILE_SIZE_RANGE_MB)}
            inputMode="numeric"
            onSubmitEditing={submit}
          />
        </Card>
        <Section
          title={t('admin.policies.fileTypesTitle')}
          footnote={t('admin.policies.fileTypesNote')}
        >
          {FILE_GROUPS.map((group) => (
            <MenuRow
              key={group}
              variant="checkbox"
              icon={GROUP_ICONS[group]}
              label={t(`admin.policies.groups.${group}`)}
              description={group === 'office' ? t('admin.policies.officeFormats') : undefined}
              checked={fileTypes.value.includes(group)}
              onPress={() => fileTypes.onChange(toggleGroup(fileTypes.value, group))}
            />
          ))}
        </Section>
      </PageScroll>
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { FailureNotice, Page } from '../../../components';
import { Button, UploadIcon } from '../../../components/ui';
import { RosterInstructions } from '../components/RosterInstructions';
import { RosterReport } from '../components/RosterReport';
import { useRosterImport, type Roster } from '../hooks/useRosterImport';

function countPendingChanges(roster: Roster | undefined): number {
  if (!roster || roster.importedAt) return 0;
  return roster.itemsByAction.invite.length + roster.itemsByAction.update.length;
}

export function RosterScreen() {
  const { t } = useTranslation();
  const { roster, previewFile, applyRoster, downloadTemplate, isUploading, error } =
    useRosterImport();
  const count = countPendingChanges(roster);

  const footer = (
    <>
      <FailureNotice error={error} />
      {count > 0 && (
        <Button
          label={t(isUploading ? 'admin.roster.applying' : 'admin.roster.apply', { count })}
          busy={isUploading}
          onPress={applyRoster}
        />
      )}
      {roster ? (
        <Button
          variant="outlined"
          size="compact"
          label={t('admin.roster.chooseAnother')}
          disabled={isUploading}
          onPress={previewFile}
        />
      ) : (
        <Button
          icon={UploadIcon}
          label={t(isUploading ? 'admin.roster.reading' : 'admin.roster.choose')}
          busy={isUploading}
          onPress={previewFile}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('admin.roster.title')}
      subtitle={roster?.file.name}
      ground={roster ? 'card' : 'page'}
      footer={footer}
    >
      {roster ? (
        <RosterReport key={roster.importedAt} roster={roster} />
      ) : (
        <RosterInstructions onDownloadTemplate={downloadTemplate} />
      )}
    </Page>
  );
}

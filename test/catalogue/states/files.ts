import type { ScreenState } from '../screenState';

export const FILE_STATES: ScreenState[] = [
  {
    name: 'image viewer',
    route: 'FileViewer',
    show: ({ openPath }, { files }) => openPath(`files/${files.image.id}`, files.image.fileName),
  },
  {
    name: 'PDF viewer',
    route: 'FileViewer',
    async show({ page, openPath }, { files }) {
      await openPath(`files/${files.pdf.id}`, files.pdf.fileName);
      await page.frameLocator('iframe').getByText('東体育館').waitFor();
    },
  },
  {
    name: 'file without a preview',
    route: 'FileViewer',
    show: ({ t, openPath }, { files }) =>
      openPath(`files/${files.text.id}`, t('files.viewer.noPreview')),
  },
  {
    name: 'shared files',
    route: 'SharedFiles',
    show: ({ openPath }, { rooms, files }) =>
      openPath(`rooms/${rooms.main.id}/files`, files.pdf.fileName),
  },
  {
    name: 'empty shared files',
    route: 'SharedFiles',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.empty.id}/files`, t('files.shared.empty')),
  },
  {
    name: 'My files',
    route: 'MyFiles',
    show: ({ openPath }, { files }) => openPath('settings/files', files.image.fileName),
  },
];

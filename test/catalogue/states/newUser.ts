import type { ScreenState } from '../screenState';

export const NEW_USER_STATES: ScreenState[] = [
  {
    name: 'empty room list',
    route: 'RoomList',
    show: ({ t, openPath }) => openPath('', t('rooms.empty')),
  },
  {
    name: 'empty directory',
    route: 'NewDirectChat',
    show: ({ t, openPath }) => openPath('new-direct-chat', t('people.nobodyYet')),
  },
  {
    name: 'empty Read later',
    route: 'ReadLater',
    show: ({ t, openPath }) => openPath('read-later', t('bookmarks.empty')),
  },
  {
    name: 'empty My files',
    route: 'MyFiles',
    show: ({ t, openPath }) => openPath('settings/files', t('files.own.empty')),
  },
  {
    name: 'no pending circulars',
    route: 'PendingCirculars',
    show: ({ t, openPath }) => openPath('circulars', t('circulars.pending.empty')),
  },
  {
    name: 'room not found',
    route: 'Room',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.main.id}`, t('refusals.room_not_found')),
  },
  {
    name: 'file not found',
    route: 'FileViewer',
    show: ({ t, openPath }, { files }) =>
      openPath(`files/${files.pdf.id}`, t('refusals.attachment_not_found')),
  },
  {
    name: 'admin refused',
    route: 'Admin',
    show: ({ t, openPath }) => openPath('admin', t('admin.adminsOnly')),
  },
  {
    name: 'request failed',
    route: 'ReadLater',
    async show({ page, t, openPath }) {
      await page.route('**/bookmarks*', (route) => route.abort());
      await openPath('read-later', t('refusals.unreachable'));
    },
  },
];

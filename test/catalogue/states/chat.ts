import { attachFiles } from '../../support/fileSteps';
import type { ScreenState } from '../screenState';

export const CHAT_STATES: ScreenState[] = [
  {
    name: 'room list',
    route: 'RoomList',
    show: ({ openPath }, { users }) => openPath('', users.longNamed.displayName),
  },
  {
    name: 'room with unread messages',
    route: 'Room',
    show: ({ t, openPath }, { rooms }) => openPath(`rooms/${rooms.main.id}`, t('chat.newMessages')),
  },
  {
    name: 'linked message',
    route: 'Room',
    show: ({ openPath }, { rooms }) => openPath(`rooms/${rooms.main.id}?seq=2`, '避難所一覧.pdf'),
  },
  {
    name: 'message menu',
    route: 'Room',
    async show({ page, t, openPath, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await page.getByText('Which shelters are open?').click({ button: 'right' });
      await waitForText(t('chat.copyLink'));
    },
  },
  {
    name: 'message deletion dialog',
    route: 'Room',
    async show({ page, t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await page.getByText('Which shelters are open?').click({ button: 'right' });
      await pressButton('common.delete');
      await waitForText(t('chat.delete.question'));
    },
  },
  {
    name: 'message being edited',
    route: 'Room',
    async show({ page, t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await page.getByText('Which shelters are open?').click({ button: 'right' });
      await pressButton('common.edit');
      await waitForText(t('chat.editing'));
    },
  },
  {
    name: 'read receipts',
    route: 'Room',
    async show({ openPath, pressButton, waitForText }, { users, rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await pressButton('chat.readBy', { total: 1 });
      await waitForText(users.colleague.department);
    },
  },
  {
    name: 'emoji picker',
    route: 'Room',
    async show({ openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await pressButton('chat.emoji.title');
      await waitForText('😀');
    },
  },
  {
    name: 'attach menu',
    route: 'Room',
    async show({ t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await pressButton('files.attach.title');
      await waitForText(t('files.attach.documents'));
    },
  },
  {
    name: 'reactors',
    route: 'Room',
    async show({ openPath, pressButton, waitForText }, { users, rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await pressButton('reactions.showReactors');
      await waitForText(users.colleague.department);
    },
  },
  {
    name: 'mention suggestions',
    route: 'Room',
    async show({ page, t, openPath, waitForText }, { users, rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await page.getByPlaceholder(t('chat.message')).pressSequentially('@');
      await waitForText(users.colleague.department);
    },
  },
  {
    name: 'external room with a quote',
    route: 'Room',
    async show({ t, openPath, getButton, pressButton }, { rooms }) {
      await openPath(`rooms/${rooms.external.id}`, t('chat.externalNote'));
      await pressButton('chat.actions');
      await pressButton('chat.quote');
      await getButton('chat.removeQuote').waitFor();
    },
  },
  {
    name: 'read-only room',
    route: 'Room',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.readOnly.id}`, t('rooms.readOnly.contactOff')),
  },
  {
    name: 'empty room with draft files',
    route: 'Room',
    async show({ page, t, openPath, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.empty.id}`, t('chat.empty'));
      await attachFiles(
        page,
        { name: '議事録.txt', buffer: Buffer.from('議事録') },
        { name: 'memo.txt', buffer: Buffer.alloc(0) },
      );
      await waitForText(t('refusals.file_empty'));
    },
  },
  {
    name: 'offline room with a queued message',
    route: 'Room',
    async show({ page, t, openPath, pressButton, fillField, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.direct.id}`, t('chat.empty'));
      await page.context().setOffline(true);
      await fillField('chat.message', '水位は2.4mです。');
      await pressButton('chat.send');
      await waitForText(t('common.offline'));
    },
  },
];

import type { ScreenState } from '../screenState';

export const ROOM_STATES: ScreenState[] = [
  {
    name: 'new room',
    route: 'NewRoom',
    async show({ page, t, openPath, selectRadio, pressButton, waitForText }, { users }) {
      await openPath('new-room', users.colleague.department);
      await selectRadio('rooms.form.openMeans');
      await page.getByRole('checkbox', { name: users.colleague.displayName }).first().click();
      await pressButton('rooms.form.create');
      await waitForText(t('refusals.name_required'));
    },
  },
  {
    name: 'new direct chat',
    route: 'NewDirectChat',
    show: ({ openPath }, { users }) => openPath('new-direct-chat', users.colleague.department),
  },
  {
    name: 'room switcher',
    route: 'RoomList',
    async show({ page, t, openPath, waitForText }, { rooms }) {
      await openPath('', rooms.main.name);
      await page.keyboard.press('Control+k');
      await waitForText(t('rooms.switcher.hint'));
    },
  },
  {
    name: 'room info opened from its room',
    route: 'Room',
    async show({ t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}`, '現在18名');
      await pressButton('rooms.info.title');
      await waitForText(t('files.shared.title'));
    },
  },
  {
    name: 'external room info',
    route: 'AboutRoom',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.external.id}/info`, t('files.shared.title')),
  },
  {
    name: 'member menu',
    route: 'AboutRoom',
    async show({ t, openPath, pressButton, waitForText }, { users, rooms }) {
      await openPath(`rooms/${rooms.external.id}/info`, t('files.shared.title'));
      await pressButton('rooms.info.memberActions', { name: users.external.displayName });
      await waitForText(t('rooms.remove.action'));
    },
  },
  {
    name: 'leave dialog',
    route: 'AboutRoom',
    async show({ t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.external.id}/info`, t('files.shared.title'));
      await pressButton('rooms.leave.action');
      await waitForText(t('rooms.leave.asOwner'));
    },
  },
  {
    name: 'edit room',
    route: 'EditRoom',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.external.id}/edit`, t('rooms.form.visibility')),
  },
  {
    name: 'discard dialog',
    route: 'EditRoom',
    async show({ t, openPath, fillField, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.main.id}/edit`, t('rooms.form.visibility'));
      await fillField('rooms.form.name', '台風14号対応');
      await pressButton('common.back');
      await waitForText(t('common.discardChanges.question'));
    },
  },
  {
    name: 'add members',
    route: 'AddMembers',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.main.id}/add-members`, t('people.alreadyMember')),
  },
  {
    name: 'transcript export',
    route: 'Transcript',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.main.id}/transcript`, t('transcripts.auditNote')),
  },
  {
    name: 'profile',
    route: 'Profile',
    show: ({ t, openPath }, { users }) =>
      openPath(`people/${users.longNamed.id}`, t('people.startChat')),
  },
];

import type { ScreenState } from '../screenState';

export const CIRCULAR_STATES: ScreenState[] = [
  {
    name: 'pending circulars',
    route: 'PendingCirculars',
    show: ({ openPath }) => openPath('circulars', '代理の職員'),
  },
  {
    name: 'room with circulars',
    route: 'Room',
    show: ({ openPath }, { rooms }) => openPath(`rooms/${rooms.circulars.id}`, '代理の職員'),
  },
  {
    name: 'board opened from its room',
    route: 'Room',
    async show({ t, openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.circulars.id}?seq=1`, t('circulars.card.openBoard'));
      await pressButton('circulars.card.openBoard');
      await waitForText(t('circulars.board.departments'));
    },
  },
  {
    name: 'board by department',
    route: 'CircularBoard',
    async show({ page, t, openPath }, { ownCircular: { roomId, id } }) {
      await openPath(`rooms/${roomId}/circulars/${id}`, t('circulars.reminder.action'));
      await page.getByRole('tab', { name: t('circulars.board.departments') }).click();
    },
  },
  {
    name: 'circular options',
    route: 'CircularOptions',
    async show({ t, openPath, selectRadio }, { rooms }) {
      await openPath(`rooms/${rooms.circulars.id}/new-circular`, t('circulars.form.safety'));
      await selectRadio('circulars.form.custom');
      await selectRadio('circulars.form.deadlines.custom');
    },
  },
  {
    name: 'draft safety check',
    route: 'Room',
    async show({ t, openPath, getButton, pressButton, selectRadio }, { rooms }) {
      await openPath(`rooms/${rooms.direct.id}`, t('chat.empty'));
      await pressButton('circulars.ask');
      await selectRadio('circulars.form.safety');
      await pressButton('circulars.form.apply');
      await getButton('circulars.draft.remove').waitFor();
    },
  },
];

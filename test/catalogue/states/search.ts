import type { ScreenState } from '../screenState';

export const SEARCH_STATES: ScreenState[] = [
  {
    name: 'search',
    route: 'Search',
    show: ({ t, openPath }) => openPath('search', t('search.messagesHint')),
  },
  {
    name: 'search results',
    route: 'Search',
    async show({ t, openPath, fillField, waitForText }) {
      await openPath('search', t('search.messagesHint'));
      await fillField('search.keywords', '避難');
      await waitForText('保育園');
    },
  },
  {
    name: 'search without matches',
    route: 'Search',
    async show({ t, openPath, fillField, waitForText }) {
      await openPath('search', t('search.messagesHint'));
      await fillField('search.keywords', '選挙');
      await waitForText(t('common.noMatches'));
    },
  },
  {
    name: 'search room filter',
    route: 'Search',
    async show({ page, t, openPath, pressButton }) {
      await openPath('search', t('search.messagesHint'));
      await pressButton('search.filter.label', { room: t('search.filter.allRooms') });
      await page.getByPlaceholder(t('search.filter.findRoom')).waitFor();
    },
  },
  {
    name: 'room search',
    route: 'Search',
    show: ({ openPath }, { rooms }) => openPath('search/rooms', rooms.joinable.name),
  },
  {
    name: 'Read later with a toast',
    route: 'ReadLater',
    async show({ t, openPath, pressButton, waitForText }) {
      await openPath('read-later', 'The advisory is out');
      await pressButton('bookmarks.remove');
      await waitForText(t('bookmarks.removed'));
    },
  },
];

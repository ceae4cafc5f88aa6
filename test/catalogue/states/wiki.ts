import { saveWiki } from '../../support/wiki';
import type { ScreenState } from '../screenState';

export const WIKI_STATES: ScreenState[] = [
  {
    name: 'wiki opened from its room',
    route: 'Room',
    async show({ openPath, pressButton, waitForText }, { rooms }) {
      await openPath(`rooms/${rooms.external.id}`, '水門操作の連絡手順');
      await pressButton('wiki.title');
      await waitForText('連絡の順番');
    },
  },
  {
    name: 'wiki',
    route: 'Wiki',
    show: ({ openPath }, { rooms }) => openPath(`rooms/${rooms.main.id}/wiki`, 'Before opening'),
  },
  {
    name: 'empty wiki',
    route: 'Wiki',
    show: ({ t, openPath }, { rooms }) => openPath(`rooms/${rooms.empty.id}/wiki`, t('wiki.empty')),
  },
  {
    name: 'wiki history',
    route: 'WikiHistory',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.main.id}/wiki/history`, t('wiki.version.current')),
  },
  {
    name: 'wiki version',
    route: 'WikiVersion',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.main.id}/wiki/history/1`, t('wiki.version.restore')),
  },
  {
    name: 'wiki editor',
    route: 'WikiEditor',
    show: ({ t, openPath }, { rooms }) =>
      openPath(`rooms/${rooms.external.id}/wiki/edit`, t('wiki.editor.preview')),
  },
  {
    name: 'wiki conflict',
    route: 'WikiEditor',
    async show({ t, openPath, pressButton, fillField, waitForText }, { users, rooms }) {
      await openPath(`rooms/${rooms.empty.id}/wiki/edit`, t('wiki.editor.preview'));
      await fillField('wiki.editor.inputLabel', '# 窓口当番\n月曜：田中');
      await saveWiki(users.admin, rooms.empty, '# 窓口当番\n月曜：小川');
      await pressButton('common.save');
      await waitForText(t('wiki.conflict.explanation'));
    },
  },
];

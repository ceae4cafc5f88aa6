import { refusalSentences } from '@kairan/contract';
import admin from './admin.json';
import auth from './auth.json';
import bookmarks from './bookmarks.json';
import chat from './chat.json';
import circulars from './circulars.json';
import common from './common.json';
import files from './files.json';
import mentions from './mentions.json';
import people from './people.json';
import reactions from './reactions.json';
import rooms from './rooms.json';
import search from './search.json';
import settings from './settings.json';
import transcripts from './transcripts.json';
import wiki from './wiki.json';

export const ja = {
  admin,
  auth,
  bookmarks,
  chat,
  circulars,
  common,
  files,
  mentions,
  people,
  reactions,
  rooms,
  search,
  settings,
  transcripts,
  wiki,
  refusals: refusalSentences('ja'),
};

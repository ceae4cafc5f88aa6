/** The users, rooms and files that the catalogue's states display. */

import { adminApi, bookmarksApi, circularsApi, reactionsApi } from '@kairan/contract';
import { createShelterListPdf, createShelterMapPng } from '../../dev/sample/shelterDocuments';
import { SAMPLE_WIKIS } from '../../dev/sample/wikis';
import { suspendUser, updatePolicies } from '../support/adminRequests';
import { buildContent, sendContent } from '../support/mentions';
import { deleteMessage, editMessage, markRead } from '../support/messageRequests';
import { createDirectChat, setMuted } from '../support/roomRequests';
import type { Site } from '../support/site';
import { createFile, uploadFile } from '../support/uploads';
import { saveWiki } from '../support/wiki';

export type CatalogueData = Awaited<ReturnType<typeof createCatalogueData>>;
type Users = Awaited<ReturnType<typeof createUsers>>;

const LONG_ROOM_NAME =
  '令和八年度みどり川流域治水対策協議会（水位観測・水門操作・避難情報）連絡調整会議';
const LONG_DEPARTMENT = '健康福祉部こども未来局子育て支援課保育幼稚園運営係';
const LONG_FILE_NAME = '令和八年度_避難所運営マニュアル改訂案_関係各課意見照会用（最終版）.txt';

async function createUsers(site: Site) {
  const city = await site.addTown('みどり市', { allowCrossContact: true });
  const union = await site.addTown('川北地区広域行政事務組合', { allowCrossContact: true });
  const village = await site.addTown('山里村', { allowCrossContact: true });
  const newTown = await site.addTown('海辺町');
  return {
    admin: await city.addStaff('Hana Tanaka', { department: 'Tax Division', role: 'admin' }),
    colleague: await city.addStaff('Ken Sato', { department: 'Disaster Prevention' }),
    longNamed: await city.addStaff('勅使河原 エリザベス 美智子（会計年度任用職員）', {
      department: LONG_DEPARTMENT,
    }),
    suspended: await city.addStaff('髙橋 誠', { department: '市民課' }),
    external: await union.addStaff('伊藤 大輔', { department: '土木課' }),
    villageAdmin: await village.addStaff('鈴木 一郎', { department: '総務課', role: 'admin' }),
    newUser: await newTown.addStaff('小林 さくら'),
  };
}

async function createRooms({
  admin,
  colleague,
  longNamed,
  suspended,
  external,
  villageAdmin,
}: Users) {
  const rooms = {
    main: await admin.createRoom([colleague, longNamed, suspended], {
      description: 'Shelters, roads and head counts',
      visibility: 'open',
    }),
    external: await admin.createRoom([longNamed, external], { name: LONG_ROOM_NAME }),
    empty: await admin.createRoom([], { name: '税務課' }),
    circulars: await colleague.createRoom([admin, longNamed, suspended], { name: '全職員' }),
    direct: await createDirectChat(admin, longNamed),
    readOnly: await createDirectChat(admin, villageAdmin),
    joinable: await colleague.createRoom([external], {
      name: '秋まつり実行委員会',
      description: '出店、道路使用許可、交通規制の連絡',
      visibility: 'open',
    }),
  };
  await setMuted(admin, rooms.external, true);
  for (const [version, body] of SAMPLE_WIKIS['Typhoon 14 response'].entries()) {
    await saveWiki(colleague, rooms.main, body, version);
  }
  await saveWiki(external, rooms.external, SAMPLE_WIKIS['River liaison'][0]);
  return rooms;
}

async function sendMessages({ admin, colleague, longNamed, external, villageAdmin }: Users, rooms) {
  const upload = (user, room, fileName, content) =>
    uploadFile(user, createFile(room, { fileName, content }));
  const files = {
    image: await upload(admin, rooms.main, '避難所マップ.png', await createShelterMapPng()),
    pdf: await upload(colleague, rooms.main, '避難所一覧.pdf', createShelterListPdf()),
    text: await upload(admin, rooms.external, LONG_FILE_NAME, Buffer.from('改訂案')),
  };

  await villageAdmin.send(rooms.readOnly.id, '明朝4時から村道1号線の除雪に入ります。');
  await external.send(rooms.external.id, '川北橋の水位が氾濫注意水位に近づいています。');
  await sendContent(longNamed, rooms.external, buildContent`${admin} 保育園の避難準備を始めます。`);
  await admin.send(rooms.external.id, '', { attachmentIds: [files.text.id] });

  const roomId = rooms.main.id;
  await admin.send(roomId, '', { attachmentIds: [files.image.id] });
  const advisory = await colleague.send(roomId, 'The advisory is out: https://example.org/alerts', {
    attachmentIds: [files.pdf.id],
  });
  const reply = await admin.send(roomId, 'Thanks', { quotedMessageId: advisory.id });
  await editMessage(admin, reply, { text: 'Thanks 👍 Which shelters are open?' });
  const mistake = await colleague.send(roomId, 'Wrong room');
  await deleteMessage(colleague, mistake);
  const report = await longNamed.send(roomId, '西公民館を避難所として開設しました。現在18名です。');
  await markRead(colleague, { id: roomId }, report.seq);
  for (const { id } of [advisory, report])
    await admin.call(bookmarksApi.create, { body: { messageId: id } });
  for (const user of [admin, colleague]) {
    await user.call(reactionsApi.setReaction, {
      params: { id: report.id },
      body: { emoji: '👍', reacted: true },
    });
  }
  return files;
}

/** Sends one circular that awaits `admin`, and returns one that `admin` sent. */
async function sendCirculars({ admin, colleague }: Users, room) {
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  const choices = ['出席', '欠席', '代理の職員が出席（氏名は別途連絡します）'];
  const ownCircular = await admin.send(room.id, '防災訓練の出欠を回答してください。', {
    circular: { dueAt, choices },
  });
  await colleague.call(circularsApi.confirm, {
    params: { id: ownCircular.id },
    body: { choice: 0 },
  });
  await colleague.send(room.id, '予算説明会の出欠を回答してください。', {
    circular: { dueAt, choices },
  });
  return ownCircular;
}

/** Hides the catalogue's users and open rooms from later tests on the same `site`. */
export async function disableCrossContact(site: Site, { users }: CatalogueData) {
  await site.db
    .updateTable('municipalities')
    .set({ allowCrossContact: false })
    .where('id', 'in', [users.admin.municipalityId, users.external.municipalityId])
    .execute();
}

export async function createCatalogueData(site: Site) {
  const users = await createUsers(site);
  const rooms = await createRooms(users);
  const ownCircular = await sendCirculars(users, rooms.circulars);
  const files = await sendMessages(users, rooms);

  const { admin, villageAdmin, suspended } = users;
  await updatePolicies(villageAdmin, { allowCrossContact: false });
  await suspendUser(admin, suspended);
  const invited = await admin.call(adminApi.invite, {
    body: { email: `invited.${admin.email}`, displayName: 'Yui Abe' },
  });
  return { users: { ...users, invited }, rooms, files, ownCircular };
}

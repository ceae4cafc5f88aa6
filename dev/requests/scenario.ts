/** The user and room that requests are built for, and the records that builders prepare. */
import { randomUUID } from 'node:crypto';
import type { AnswerOf, Endpoint, InputOf } from '@kairan/contract';
import { signToken } from '../../server/src/access/tokens';
import type { Db } from '../../server/src/db/database';
import { insertSession } from '../../server/src/features/auth/sessions';
import type { Settings } from '../../server/src/settings';
import { insertHistory, insertStaff } from '../populate';
import {
  createRequest,
  getRouteName,
  type Connection,
  type RequestExtras,
  type RequestInput,
} from './request';

export interface Scenario extends Required<Connection> {
  db: Db;
  settings: Settings;
  /** An administrator who owns `roomId`. `accessToken` and `password` are theirs. */
  user: { id: string; municipalityId: string; email: string };
  password: string;
  roomId: string;
}

export interface RequestBuilder {
  endpoint: Endpoint;
  /** Creates whatever the request consumes, so each call returns an input that succeeds once. */
  buildInput(scenario: Scenario): RequestInput | Promise<RequestInput>;
}

type Input<E extends Endpoint> = InputOf<E> & RequestExtras;

export const MESSAGE_TEXT = '避難所の開設 shelter opening';

export function defineRequest<E extends Endpoint>(
  endpoint: E,
  buildInput: (scenario: Scenario) => Input<E> | Promise<Input<E>> = () => ({}) as Input<E>,
): RequestBuilder {
  return { endpoint, buildInput } as RequestBuilder;
}

/** Sends a preparatory request, and throws unless it succeeds. */
export async function callEndpoint<E extends Endpoint>(
  connection: Connection,
  endpoint: E,
  input: Input<E>,
): Promise<AnswerOf<E>> {
  const response = await fetch(createRequest(connection, endpoint, input as RequestInput));
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${getRouteName(endpoint)} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as AnswerOf<E>;
}

export const buildRoomParams = ({ roomId }: Scenario) => ({ params: { id: roomId } });

export const generateEmail = () => `${randomUUID()}@requests.example`;

/** Inserts an active user of the same municipality who is in no room, and returns their id. */
export async function insertColleague({ db, user }: Scenario): Promise<string> {
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', user.id)
    .$narrowType<{ passwordHash: string }>()
    .executeTakeFirstOrThrow();
  const colleague = { email: generateEmail(), displayName: '鈴木 一郎' };
  const [userId] = await insertStaff(db, user.municipalityId, [colleague], passwordHash);
  return userId as string;
}

export async function createSession({ db, settings, url }: Scenario, userId: string) {
  const session = await insertSession(db, userId);
  return {
    url,
    sessionId: session.sessionId,
    accessToken: await signToken(settings, 'access', session),
    refreshToken: await signToken(settings, 'refresh', session),
  };
}

/** Appends a message of the scenario's user to the scenario's room. */
export async function insertMessage({ db, user, roomId }: Scenario) {
  await insertHistory(db, roomId, [{ senderId: user.id, text: MESSAGE_TEXT }]);
  return db
    .selectFrom('messages')
    .select(['id', 'seq', 'roomId', 'senderId'])
    .where('roomId', '=', roomId)
    .where('senderId', '=', user.id)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

export async function buildMessageParams(scenario: Scenario) {
  return { params: { id: (await insertMessage(scenario)).id } };
}

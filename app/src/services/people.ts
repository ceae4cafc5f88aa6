import { peopleApi, type Person } from '@kairan/contract';
import type { Http } from './http';

export const fetchMe = (http: Http) => http.call(peopleApi.me, {});

export const fetchPeople = (http: Http, ids: string[]) =>
  http.call(peopleApi.lookUp, { query: { ids: ids.join() } });

export const searchDirectory = (http: Http, q: string, cursor?: string) =>
  http.call(peopleApi.directory, { query: { q, cursor } });

export const saveProfile = (http: Http, body: Pick<Person, 'displayName' | 'department'>) =>
  http.call(peopleApi.changeProfile, { body });

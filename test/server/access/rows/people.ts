import { iconsApi, peopleApi } from '@kairan/contract';
import {
  ANYONE,
  expectForOtherUsers,
  listMunicipalityValues,
  listOwnerValues,
  SIGNED_IN,
  type AccessRow,
  type Outcomes,
} from '../rules';

const LISTED_FOR_CONTACTS: Outcomes = {
  ...SIGNED_IN,
  foreignAdmin: 'filtered',
};

export const ROWS: AccessRow[] = [
  [peopleApi.me, expectForOtherUsers('filtered'), { listProtectedValues: listOwnerValues }],
  [
    peopleApi.changeProfile,
    expectForOtherUsers('filtered'),
    { listProtectedValues: listOwnerValues },
  ],
  [
    peopleApi.directory,
    LISTED_FOR_CONTACTS,
    {
      buildInput: ({ owner }) => ({ query: { q: owner.displayName } }),
      listProtectedValues: listMunicipalityValues,
    },
  ],
  [peopleApi.lookUp, LISTED_FOR_CONTACTS, { listProtectedValues: listMunicipalityValues }],
  [iconsApi.set, SIGNED_IN],
  [iconsApi.remove, SIGNED_IN],
  [iconsApi.get, ANYONE],
];

import { wikiApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { restoreWikiVersion, saveWiki, setWikiCheckbox } from './actions';
import { getWiki, getWikiVersion, listWikiVersions } from './queries';

export const mountWiki: Mount = (route, context) => {
  const { db } = context;
  route(wikiApi.get, ({ caller, params }) => getWiki(db, caller, params.id));
  route(wikiApi.save, ({ caller, params, body }) => saveWiki(context, caller, params.id, body));
  route(wikiApi.setCheckbox, ({ caller, params, body }) =>
    setWikiCheckbox(context, caller, params.id, body),
  );
  route(wikiApi.listVersions, ({ caller, params, query }) =>
    listWikiVersions(db, caller, params.id, query.cursor),
  );
  route(wikiApi.getVersion, ({ caller, params }) =>
    getWikiVersion(db, caller, params.id, params.version),
  );
  route(wikiApi.restoreVersion, ({ caller, params, body }) =>
    restoreWikiVersion(context, caller, params.id, body),
  );
};

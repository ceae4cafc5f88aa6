import { wikiApi } from '@kairan/contract';
import { buildRoomParams, callEndpoint, defineRequest, type Scenario } from '../scenario';

async function buildWikiUpdate(scenario: Scenario) {
  const { version } = await callEndpoint(scenario, wikiApi.get, buildRoomParams(scenario));
  const body = `- [ ] 避難所を開設する\n\n第${version + 1}版`;
  return { ...buildRoomParams(scenario), body: { body, version } };
}

/** Returns the number of the new version. */
async function saveWiki(scenario: Scenario): Promise<number> {
  return (await callEndpoint(scenario, wikiApi.save, await buildWikiUpdate(scenario))).version;
}

export const WIKI_REQUESTS = [
  defineRequest(wikiApi.get, buildRoomParams),
  defineRequest(wikiApi.save, buildWikiUpdate),
  defineRequest(wikiApi.setCheckbox, async (scenario) => ({
    ...buildRoomParams(scenario),
    body: { version: await saveWiki(scenario), lineIndex: 0, checked: true },
  })),
  defineRequest(wikiApi.listVersions, (scenario) => ({ ...buildRoomParams(scenario), query: {} })),
  defineRequest(wikiApi.getVersion, async (scenario) => ({
    params: { id: scenario.roomId, version: await saveWiki(scenario) },
  })),
  defineRequest(wikiApi.restoreVersion, async (scenario) => ({
    ...buildRoomParams(scenario),
    body: { restoredVersion: await saveWiki(scenario), version: await saveWiki(scenario) },
  })),
];

export const wikiReasons = {};

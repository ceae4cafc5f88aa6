/** Everything that needs the Markdown parser. Import it through `wikiModule`. */

export { WikiPanel } from './components/WikiPanel';
export { summarizeWiki } from './markdown/summary';
export { WikiEditorScreen } from './screens/WikiEditorScreen';
export { WikiHistoryScreen } from './screens/WikiHistoryScreen';
export { WikiScreen } from './screens/WikiScreen';
export { WikiVersionScreen } from './screens/WikiVersionScreen';

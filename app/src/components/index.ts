/** Parts that many features share and that, unlike the primitives in `ui`, know the app's state. */

export { CrashGuard } from './CrashGuard';
export { FormField } from './FormField';
export { ItemList } from './ItemList';
export { LinkedText, TextLink } from './LinkedText';
export { FailureNotice, Loaded, useFailureToast } from './Loaded';
export { createLazyPage, LoadedModule } from './LoadedModule';
export { OfflineStrip } from './OfflineStrip';
export { Page, PageScroll, PanelContext } from './Page';
export { ReadOnlyNotice } from './ReadOnlyNotice';
export { SearchField } from './SearchField';
export { useCopy } from './useCopy';
export { useDiscardGuard } from './useDiscardGuard';
export { useGuardedForm } from './useGuardedForm';

/** The loading and failed states of lazy modules. */

import { createElement, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyModule, type LazyModule } from '../shared/lazyModule';
import { Page } from './Page';
import { CloudOffIcon, EmptyState, Spinner } from './ui';

interface Props<Exports> {
  lazyModule: LazyModule<Exports>;
  children: (exports: Exports) => ReactNode;
}

export function LoadedModule<Exports>({ lazyModule, children }: Props<Exports>) {
  const { exports, hasFailed } = useLazyModule(lazyModule);
  if (exports) return children(exports);
  return <ModulePlaceholder hasFailed={hasFailed} onRetry={lazyModule.loadModule} />;
}

/** `selectPage` picks an exported component that renders a `Page`. */
export function createLazyPage<Exports, PageProps extends object>(
  lazyModule: LazyModule<Exports>,
  selectPage: (exports: Exports) => ComponentType<PageProps>,
) {
  return function LazyPage(props: PageProps) {
    const { t } = useTranslation();
    const { exports, hasFailed } = useLazyModule(lazyModule);
    if (exports) return createElement(selectPage(exports), props);
    return (
      <Page title={t('common.appName')}>
        <ModulePlaceholder hasFailed={hasFailed} onRetry={lazyModule.loadModule} />
      </Page>
    );
  };
}

function ModulePlaceholder({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!hasFailed) return <Spinner />;
  return (
    <EmptyState
      icon={CloudOffIcon}
      text={t('common.moduleFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import { getStateFromPath } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useDevice } from '../core/session';
import type { Flow } from './screens';

const getAppPath = (url: string | null) => url?.match(/\/app\/.*/)?.[0];

function getNavigationState(url: string | null, flow: Flow) {
  const path = getAppPath(url);
  return path ? getStateFromPath(path, flow.linking.config) : undefined;
}

/** Retains a URL that `flow` has no screen for, so that it opens after signing in. */
export function usePendingLink(flow: Flow) {
  const { pendingLink } = useDevice();
  const [url, setUrl] = useState(getLinkingURL);

  useEffect(() => {
    const subscription = addEventListener('url', (event) => {
      if (getAppPath(event.url) && !getNavigationState(event.url, flow)) setUrl(event.url);
    });
    return () => subscription.remove();
  }, [flow]);

  function onOpened() {
    const candidateUrls = [url, pendingLink?.readUrl()];
    const unopenedUrl =
      candidateUrls.find((candidate) => candidate && !getNavigationState(candidate, flow)) ?? null;
    pendingLink?.writeUrl(unopenedUrl);
    setUrl(unopenedUrl);
    // Android keeps the launch URL when it recreates the activity, which would open it again.
    clearInitialURL();
  }

  return {
    initialState: getNavigationState(url, flow) ?? { routes: [{ name: flow.home }] },
    onOpened,
  };
}

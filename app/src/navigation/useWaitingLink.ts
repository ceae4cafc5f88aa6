import { getStateFromPath } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import type { Flow } from './screens';

function stateFor(url: string | null, flow: Flow) {
  const path = url?.match(/\/app\/.*/)?.[0];
  return path ? getStateFromPath(path, flow.linking.config) : undefined;
}

/** Keeps a link that the current screens cannot open, so that it survives signing in. */
export function useWaitingLink(flow: Flow) {
  const [url, setUrl] = useState(getLinkingURL);

  useEffect(() => {
    const subscription = addEventListener('url', (event) => {
      if (!stateFor(event.url, flow)) setUrl(event.url);
    });
    return () => subscription.remove();
  }, [flow]);

  const linked = stateFor(url, flow);
  return {
    initialState: linked ?? { routes: [{ name: flow.home }] },
    onOpened: () => linked && setUrl(null),
  };
}

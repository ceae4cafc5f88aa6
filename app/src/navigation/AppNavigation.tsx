/** The session's state selects the screens. Another user gets a navigator of their own. */

import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { CrashGuard } from '../components';
import { AccountProvider, useSessionState } from '../core/session';
import { useColors } from '../core/theme';
import type { Routes } from '../shared/routes';
import { Panes } from './Panes';
import { ScreenFocus } from './ScreenFocus';
import { FLOWS } from './screens';
import { useModulePreload } from './useModulePreload';
import { usePendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<Routes>();

function inPanes({ state, children }: { state: NavigationState; children: ReactNode }) {
  const room = state.routes.findLast(({ name }) => name === 'Room')?.params as
    Routes['Room'] | undefined;
  return <Panes openRoomId={room?.roomId}>{children}</Panes>;
}

function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ScreenFocus>
      <CrashGuard>{children}</CrashGuard>
    </ScreenFocus>
  );
}

export function AppNavigation({ onReady }: { onReady: () => void }) {
  const { isReady, serverUrl, account } = useSessionState();
  const { accent, page, card, ink, line, fill } = useColors();
  const signedOutFlow = serverUrl ? FLOWS.guest : FLOWS.withoutServer;
  const flow = account ? FLOWS.member : signedOutFlow;
  const link = usePendingLink(flow);
  useModulePreload();
  if (!isReady) return null;

  return (
    <AccountProvider key={account?.myId ?? flow.home} account={account}>
      <NavigationContainer
        theme={{
          ...DefaultTheme,
          colors: {
            primary: accent,
            background: page,
            card,
            text: ink,
            border: line,
            notification: fill,
          },
        }}
        linking={flow.linking}
        initialState={link.initialState}
        documentTitle={{ enabled: false }}
        onReady={() => {
          link.onOpened();
          onReady();
        }}
      >
        <Stack.Navigator
          initialRouteName={flow.home}
          screenOptions={{ headerShown: false }}
          layout={account && inPanes}
          screenLayout={renderScreenLayout}
        >
          {Object.entries(flow.screens).map(([name, { component }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountProvider>
  );
}

/** Every screen and its parameters. Routes carry ids only. */

import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { use, type ComponentType } from 'react';
import { newId } from './newId';

type InRoom = { roomId: string };

export type Routes = {
  ServerAddress: undefined;
  SignIn: undefined;
  SetPassword: { code?: string } | undefined;
  ForgotPassword: undefined;
  SsoCallback: { code?: string; error?: string } | undefined;
  ChangePassword: undefined;
  Devices: undefined;

  RoomList: undefined;
  NewRoom: undefined;
  NewDirectChat: undefined;
  /** With `seq`, the room opens at that message and highlights it. */
  Room: InRoom & { seq?: number };
  AboutRoom: InRoom;
  EditRoom: InRoom;
  AddMembers: InRoom;
  Transcript: InRoom;
  Profile: { userId: string };

  CircularOptions: InRoom;
  CircularBoard: InRoom & { messageId: string };
  PendingCirculars: undefined;

  Wiki: InRoom;
  WikiEditor: InRoom;
  WikiHistory: InRoom;
  WikiVersion: InRoom & { version: number };
  ReadLater: undefined;
  Search: Partial<InRoom> | undefined;

  FileViewer: { attachmentId: string };
  SharedFiles: InRoom;
  MyFiles: undefined;

  Settings: undefined;
  MyProfile: undefined;
  Notifications: undefined;
  Preferences: undefined;

  Admin: undefined;
  AdminUsers: undefined;
  AdminUser: { userId: string };
  AdminInvite: undefined;
  AdminRoster: undefined;
  AdminPolicies: undefined;
  AdminAudit: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A feature's screens, each with its address under `/app/`. */
export type Screens = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    parse?: Record<string, (value: string) => unknown>;
    /** The addresses of a navigator inside the screen. */
    screens?: Record<string, string>;
  };
};

/** Opens a screen with only the room list behind it, closing whatever else was open. */
export function useOpenFromHome() {
  const navigation = use(NavigationContainerRefContext);
  return <Name extends keyof Routes>(name: Name, params?: Routes[Name]) => {
    const state = navigation?.getRootState();
    if (!state) return;
    const routes = [...state.routes.slice(0, 1), { key: newId(), name, params }];
    // A single action, so that a discard guard can cancel all of it. Keeping `state.key` makes
    // the browser push a history entry instead of replacing the current one.
    navigation?.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
  };
}

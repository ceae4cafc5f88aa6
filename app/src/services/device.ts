/** What the app needs from the phone or the browser. The entry point hands one in. */

import type { ComponentType, ReactNode } from 'react';
import type { SsoCodeExchange } from '@kairan/contract';
import type { DeviceFiles } from './deviceFiles';
import type { PushService } from './push';

type Unsubscribe = () => void;

export interface TokenKeeper {
  /** With `cookie`, the server keeps the refresh token in one, and the app never sees it. */
  mode: 'cookie' | 'body';
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
  /** Runs a task while no other window of the app is changing the token. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports what other windows of the app write. */
  watch(listener: (key: string, value: string | null) => void): Unsubscribe;
}

export interface Presence {
  /** Whether the user can be taken to be looking at the app. */
  isInFront(): boolean;
  onFrontChange(listener: () => void): Unsubscribe;
  onNetworkChange(listener: () => void): Unsubscribe;
}

export interface SsoBrowser {
  /** Resolves with undefined if the user cancels, or if the page navigates to the provider. */
  openLogin(serverUrl: string, email: string): Promise<SsoCodeExchange | undefined>;
}

/** Stores the URL to open after signing in, across the page loads of single sign-on. */
export interface PendingLinkStore {
  readUrl(): string | null;
  writeUrl(url: string | null): void;
}

export interface Device {
  /** Absent in a phone build that leaves the address for the user to enter. */
  serverUrl: string | undefined;
  tokens: TokenKeeper;
  storage: DeviceStorage;
  presence: Presence;
  files: DeviceFiles;
  sso: SsoBrowser;
  /** Phones only: wraps the app in the providers of the gesture and keyboard libraries. */
  Providers?: ComponentType<{ children: ReactNode }>;
  /** Browsers only. */
  pendingLink?: PendingLinkStore;
  /** Phones only: their default User-Agent header names an HTTP library instead of the device. */
  userAgent?: string;
  push?: PushService;
}

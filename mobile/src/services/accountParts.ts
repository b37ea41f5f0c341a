import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device';
import type { Backend } from '../lib/api';
import type { Shelf } from '../offline/shelf';
import type { Connection } from './connection';
import type { Profile } from './profile';

/** The one walk under way, on either device, as far as others need to know it. */
export interface Outing {
  walkId: string;
  on: 'phone' | 'watch';
  isPrivate: boolean;
  paused: boolean;
  steps: number;
  elapsedS: number;
  /** The watch is out of reach, so these are the last figures heard. */
  silent?: boolean;
}

/** What each of an account's services is built from. */
export interface AccountParts {
  userId: string;
  device: Device;
  /** Erased with the account. */
  shelf: Shelf;
  /** Filed by Apple user, so that walks can outlast the account. */
  walkShelf: Shelf;
  connection: Connection;
  backend: Backend;
  queries: QueryClient;
  profile: Profile;
  /** Written by whichever device is recording. */
  outing: StoreApi<Outing | null>;
}

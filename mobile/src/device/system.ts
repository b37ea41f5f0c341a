import type { StopListening } from './access';

export interface DeviceClock {
  now(): number;
}

export interface Network {
  /** A hint for retries and banners. It can be wrong, so it never blocks a request. */
  onChange(listener: (connected: boolean) => void): StopListening;
}

export interface AppShell {
  isInFront(): boolean;
  onFrontChange(listener: (inFront: boolean) => void): StopListening;
  /** Includes the link that launched the app. */
  onLink(listener: (url: string) => void): StopListening;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Region {
  timeZone(): string;
  usesMetric(): boolean;
}

import type { Access, StopListening } from './access';

export interface Banner {
  /** Showing the same id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** The path inside the app that a tap opens. */
  path: string;
}

export interface Notifier {
  access(): Promise<Access>;
  requestAccess(): Promise<Access>;
  show(banner: Banner): Promise<void>;
  /** Includes the tap that launched the app. */
  onTap(listener: (path: string) => void): StopListening;
  clearAll(): Promise<void>;
}

import type { Access, StopListening } from './access';

export interface Pedometer {
  access(): Promise<Access>;
  requestAccess(): Promise<Access>;
  /** Reports the running total since `fromMs`. Silent while the app is suspended. */
  watch(fromMs: number, onSteps: (steps: number) => void): StopListening;
  stepsBetween(fromMs: number, toMs: number): Promise<number>;
}

import type { ClientFrame, ServerFrame } from '@amblekin/core/contracts/live';

interface ChannelHandlers {
  token: () => Promise<string>;
  /** Each connection begins with a `ready` frame. */
  onFrame: (frame: ServerFrame) => void;
  onDrop: () => void;
  onSignedOut: () => void;
}

/** A connection that mends itself until it is closed. */
export interface LiveChannel {
  /** Dropped while disconnected: frames carry running totals, so the next one makes up for it. */
  send(frame: ClientFrame): void;
  /** Checks the connection now, without waiting for the heartbeat or the backoff. */
  nudge(): void;
  close(): void;
}

export type OpenChannel = (handlers: ChannelHandlers) => LiveChannel;

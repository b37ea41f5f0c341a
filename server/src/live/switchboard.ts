import type { ServerFrame } from '@amblekin/core/contracts/live';
import type { WebSocket } from 'ws';
import type { Caller } from '../middleware/sessionTokens';

/** Asks a client to connect again, which makes it rejoin its walk and reload what it shows. */
export const CLOSE_TRY_AGAIN = 1013;

const SOCKETS_PER_PERSON = 8;
const MAX_UNSENT_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: ServerFrame | string) {
  // A client that stops reading must not fill the server's memory.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
}

/** This instance's signed-in sockets, by person. */
export function createSwitchboard() {
  const byPerson = new Map<string, Map<WebSocket, Caller>>();
  const linesOf = (userId: string) => [...(byPerson.get(userId) ?? [])];

  return {
    linesOf,
    has: (userId: string) => byPerson.has(userId),

    add(socket: WebSocket, caller: Caller) {
      const lines = byPerson.get(caller.userId) ?? new Map<WebSocket, Caller>();
      byPerson.set(caller.userId, lines.set(socket, caller));
      socket.once('close', () => {
        lines.delete(socket);
        if (!lines.size) byPerson.delete(caller.userId);
      });
      for (const oldest of [...lines.keys()].slice(0, -SOCKETS_PER_PERSON)) oldest.terminate();
    },

    tell(userIds: string[], frame: ServerFrame) {
      let text: string | undefined;
      for (const [socket] of userIds.flatMap(linesOf))
        sendFrame(socket, (text ??= JSON.stringify(frame)));
    },
  };
}

export type Switchboard = ReturnType<typeof createSwitchboard>;

import type { EventSubscription } from 'react-native';
import type { Spec } from '../../../specs/NativeAmblekinWatch';
import type { WatchLink } from '../watch';

export function iosWatch(native: Spec): WatchLink {
  function started(subscription: EventSubscription) {
    native.startEvents();
    return () => subscription.remove();
  }
  return {
    shareContext: json => native.shareContext(json),
    onProgress: listener => started(native.onProgress(listener)),
    onWalkArrived: listener => started(native.onWalkArrived(listener)),
    waitingWalkIds: owner => native.waitingWalkIds(owner),
    readWalk: (owner, walkId) => native.readWalk(owner, walkId),
    removeWalk: (owner, walkId) => native.removeWalk(owner, walkId),
    eraseWalks: owner => native.eraseWalks(owner),
  };
}

import { signal } from '../../dev/browser/handset/signal';

/** An event of a native module: call it to subscribe. As in React Native, nothing is replayed. */
export function nativeEvent() {
  const { listen, emit } = signal();
  return Object.assign(listener => ({ remove: listen(listener) }), { emit });
}

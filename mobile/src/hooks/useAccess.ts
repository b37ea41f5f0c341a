import { useEffect, useState } from 'react';
import { useDevice } from '../context/ServicesContext';

/** A permission's state, read again whenever the person comes back from Settings. */
export function useAccess<State>(feature: { access(): Promise<State> }) {
  const { shell } = useDevice();
  const [state, setState] = useState<State>();
  useEffect(() => {
    const read = () => void feature.access().then(setState, () => {});
    read();
    return shell.onFrontChange(read);
  }, [feature, shell]);
  return [state, setState] as const;
}

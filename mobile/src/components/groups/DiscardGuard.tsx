import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useNavigator } from '../../hooks/useNavigator';
import { ConfirmSheet } from '../common/ConfirmSheet';

// How a form leaves once it has been used. Any other way out would lose it.
const FINISHING = ['POP_TO', 'REPLACE'];

/** Asks before its screen is left with something entered. */
export function DiscardGuard({ what, when }: { what: string; when: boolean }) {
  const navigation = useNavigator();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data: { action } }) =>
    FINISHING.includes(action.type) ? navigation.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;
  return (
    <ConfirmSheet
      destructive
      title={`Discard this ${what}?`}
      message="What you have entered will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}

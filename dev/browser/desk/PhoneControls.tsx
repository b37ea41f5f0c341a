import { useStore } from 'zustand';
import type { Handset } from '../handset/controls';
import type { Permission } from '../handset/hardware';
import { Choice } from './Choice';

const answers = { unasked: 'Ask', granted: 'Allow', denied: 'Deny' };
const permissions: Record<Permission, [label: string, options: Record<string, string>]> = {
  health: ['Health', { ...answers, noRoutes: 'All but routes' }],
  motion: ['Motion', answers],
  location: ['Location', { ...answers, approximate: 'Approximate', noSignal: 'No signal' }],
  contacts: ['Contacts', answers],
  notifications: ['Notifications', answers],
};
const switches = { airplane: 'Airplane mode', locked: 'Locked', storageFull: 'Storage full' };

export function PhoneControls({ handset }: { handset: Handset }) {
  const state = useStore(handset.hardware);
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <form action={fields => handset.setSteps(Number(fields.get('steps')))}>
          <input
            name="steps"
            type="number"
            min={0}
            max={999_999}
            required
            aria-label="Steps today"
            placeholder="Steps today"
          />
          <button>Set steps</button>
        </form>
        <form action={fields => handset.openLink(fields.get('link') as string)}>
          <input
            name="link"
            type="url"
            required
            aria-label="Invite link"
            placeholder="Invite link"
          />
          <button>Open link</button>
        </form>
        {(Object.keys(switches) as (keyof typeof switches)[]).map(name => (
          <label key={name}>
            {switches[name]}
            <input
              type="checkbox"
              checked={state[name]}
              onChange={event => handset.change({ [name]: event.target.checked })}
            />
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {Object.entries(permissions).map(([name, [label, options]]) => (
          <Choice
            key={name}
            label={label}
            value={state[name as Permission]}
            options={options}
            onChange={value => handset.change({ [name]: value })}
          />
        ))}
      </fieldset>
    </>
  );
}

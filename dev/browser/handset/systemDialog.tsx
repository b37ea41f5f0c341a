import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { hardware, type Permission } from './hardware';

/** What iOS would draw over the app. Resolves to the chosen button and any typed fields. */
export async function systemDialog(title: string, body: ReactNode, choices: string[]) {
  // Its caller may be an effect, inside which React cannot flush.
  await Promise.resolve();
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.ariaLabel = title;
  flushSync(() =>
    root.render(
      <form method="dialog">
        <h2>{title}</h2>
        {typeof body === 'string' ? <p>{body}</p> : body}
        {choices.map(choice => (
          <button key={choice} value={choice}>
            {choice}
          </button>
        ))}
      </form>,
    ),
  );
  dialog.showModal();
  return new Promise<{ choice: string; fields: FormData }>(resolve =>
    dialog.addEventListener('close', () => {
      resolve({
        choice: dialog.returnValue,
        fields: new FormData(dialog.querySelector('form') ?? undefined),
      });
      root.unmount();
      dialog.remove();
    }),
  );
}

/** Prompts once, as iOS does, and afterward gives the same answer. */
export async function askPermission<Name extends Permission>(name: Name) {
  if (hardware.getState()[name] === 'unasked') {
    const { choice } = await systemDialog(
      `Let “Amblekin” use ${name}?`,
      'This stands in for the system’s prompt.',
      ['Allow', 'Don’t Allow'],
    );
    hardware.setState({ [name]: choice === 'Allow' ? 'granted' : 'denied' });
  }
  return hardware.getState()[name];
}

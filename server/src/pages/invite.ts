import {
  INVITE_DAYS,
  inviteCodeIn,
  inviteCodeLabel,
  invitePath,
} from '@amblekin/core/rules/inviteCode';
import type { PublicPage } from './frame';
import { html } from './html';

/** Looks nothing up, so it can neither name the inviter nor be used to guess codes. */
export const invitePage: PublicPage = {
  path: invitePath(':code'),
  render(params) {
    const code = inviteCodeIn(String(params.code));
    if (!code) {
      return {
        status: 404,
        title: 'This invite link is incomplete',
        body: html`<p class="centred quiet">Ask your friend to send it again.</p>`,
      };
    }
    return {
      title: 'You’re invited to walk together',
      body: html`<p class="code">${inviteCodeLabel(code)}</p>
        <p class="centred"><a href="amblekin:/${invitePath(code)}">Open in Amblekin</a>, or:</p>
        <ol>
          <li>Get Amblekin on your iPhone and sign in. It is free.</li>
          <li>Open <b>Friends</b>, then <b>Add friend</b>.</li>
          <li>Enter this code, or paste the link.</li>
        </ol>
        <p class="centred quiet">An invite lasts ${INVITE_DAYS} days.</p>`,
    };
  },
};

import type { Settings } from '../settings';
import type { PublicPage } from './frame';
import { html } from './html';

export const termsPage = ({ CONTACT_EMAIL }: Settings): PublicPage => ({
  path: '/terms',
  render: () => ({
    title: 'Terms',
    isListed: true,
    body: html`<p>Amblekin is free. By signing in you agree to these terms.</p>

      <h2>Be good company</h2>
      <ul>
        <li>No hateful, harassing or obscene names, groups or drawings.</li>
        <li>No spam, and no pretending to be someone else.</li>
        <li>Count only steps that you took.</li>
      </ul>
      <p>
        We do not tolerate abuse. Tap anyone’s name to block or report them. We read every report,
        and may reset a name, remove a group or suspend an account.
      </p>

      <h2>What is yours</h2>
      <p>
        Your walks and drawings are yours. You let us store and show what you share, in the ways
        that the <a href="/privacy">privacy page</a> describes. You can delete your account at any
        time, under You.
      </p>

      <h2>What we cannot promise</h2>
      <p>
        Steps and distances come from your devices’ sensors and can be wrong. Amblekin gives no
        medical advice, and a journey’s map is not for finding your way. The service comes as it is,
        and may change or stop. Watch where you walk.
      </p>

      <p>Write to us at <a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a>.</p>`,
  }),
});

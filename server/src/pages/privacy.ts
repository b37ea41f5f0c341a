import type { Settings } from '../settings';
import type { PublicPage } from './frame';
import { html } from './html';

export const privacyPage = ({ CONTACT_EMAIL }: Settings): PublicPage => ({
  path: '/privacy',
  render: () => ({
    title: 'Privacy',
    isListed: true,
    body: html`<p>
        Amblekin is free and has no ads, purchases or analytics. We do not sell your data, or use it
        for anything but running the app.
      </p>

      <h2>What stays on your devices</h2>
      <p>
        The routes you record. They are kept on your iPhone and Apple Watch, and in Apple Health if
        you allow it. They are never sent to us.
      </p>

      <h2>What our server keeps</h2>
      <ul>
        <li>
          The identifier that Apple gives us for you, and an encrypted token that lets us tell Apple
          when you leave.
        </li>
        <li>
          A keyed hash of your email address, if Apple shares it. It is used only if you turn on
          Findable by email. We do not keep the address.
        </li>
        <li>Your display name, time zone and settings.</li>
        <li>Your daily steps and walking distance, read from Apple Health.</li>
        <li>The names of your city, county, state and country, if you set a home area.</li>
        <li>Your friends, blocks, invites, groups and notifications.</li>
        <li>When you were on a live walk and with whom, with its time and steps.</li>
        <li>The shapes of your walks and their dates, if you turn shape sharing on.</li>
        <li>Reports and feedback that you send, and reports about you.</li>
      </ul>

      <h2>What is sent and not kept</h2>
      <ul>
        <li>One position, rounded to about 100 metres, when you check your home area.</li>
        <li>
          Hashes of your contacts’ email addresses, when you tap Check my contacts. A hash can be
          guessed, so this is not secrecy from us; we compare them and throw them away.
        </li>
        <li>Your network address, held in memory for a minute or two to limit abuse.</li>
      </ul>

      <h2>Who sees what</h2>
      <ul>
        <li>
          <b>Everyone in the app</b> sees your name, steps and update time on the world board and
          the boards of your home area, unless you turn Public boards off.
        </li>
        <li>
          <b>Friends</b>, and private groups in which you are visible, see your steps and distance,
          and when you are out walking. Turn off Live step timing, or walk privately, to keep that
          last part to yourself.
        </li>
        <li><b>Members of a public group</b> that you join see your steps and distance.</li>
        <li><b>Everyone in a walk together</b> sees your name and that walk’s time and steps.</li>
        <li>
          <b>A shared shape</b> is seen by friends and group-mates who walked with you, groups whose
          week in lines you take part in, and anyone you give its link to. It has no map and no
          coordinates, but someone who knows the streets could still recognise it.
        </li>
        <li>
          <b>Someone you block</b> no longer sees you, and you no longer see them. A group’s owner
          still sees members’ names.
        </li>
        <li>
          <b>Apple</b> handles sign-in and draws journey maps. We use no other outside service.
        </li>
      </ul>

      <h2>Your choices</h2>
      <p>
        Everything above is set under You, in Privacy &amp; sharing. Export my data gives you a copy
        of your records. Delete account hides you at once, and erases your records from our database
        within 24 hours. They leave our backups as those expire.
      </p>
      <p>Questions go to <a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a>.</p>`,
  }),
});

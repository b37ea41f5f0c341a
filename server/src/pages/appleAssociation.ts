import { invitePath } from '@amblekin/core/rules/inviteCode';
import type { Settings } from '../settings';

/** Tells iOS to open invite links in the app. Walk links stay in the browser. */
export const appleAssociation = (settings: Settings) => ({
  applinks: {
    details: [
      {
        appIDs: [`${settings.APPLE_TEAM_ID}.${settings.APPLE_BUNDLE_ID}`],
        components: [{ '/': invitePath('*') }],
      },
    ],
  },
});

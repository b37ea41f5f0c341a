export const GROUP_MAX_MEMBERS = 100;
export const GROUPS_PER_PERSON = 20;
export const LIVE_MAX_WALKERS = 20;

/** Someone silent for longer is off the boards; it is also how far back an upload may reach. */
export const ACTIVE_DAYS = 30;

/** A day above either figure is flagged and kept out of public scopes. */
export const PLAUSIBLE_DAY_STEPS = 100_000;
export const PLAUSIBLE_DAY_M = 100_000;

import type { User } from '@amblekin/core/contracts/me';
import type { Scope } from '@amblekin/core/contracts/rankings';

export const scopeName = (scope: Scope, me: User) =>
  ({
    friends: 'Friends',
    city: me.homeCity,
    county: me.homeCounty,
    state: me.homeState,
    country: me.homeCountry,
    world: 'World',
  })[scope];

export const nearestHomeName = (me: User) =>
  me.homeCity ?? me.homeCounty ?? me.homeState ?? me.homeCountry;

import type { User } from '@amblekin/core/contracts/me';
import type { Scope } from '@amblekin/core/contracts/rankings';
import Building from 'lucide-react-native/icons/building';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';

export const scopeIcons = {
  friends: Users,
  city: Building,
  county: LandPlot,
  state: Mountain,
  country: Flag,
  world: Globe,
};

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

import BlockedScreen from '../../screens/BlockedScreen.tsx';
import ExploreScreen from '../../screens/ExploreScreen.tsx';
import FollowsScreen from '../../screens/FollowsScreen.tsx';
import LookScreen from '../../screens/LookScreen.tsx';
import MemberScreen from '../../screens/MemberScreen.tsx';
import RecreateScreen from '../../screens/RecreateScreen.tsx';

export const exploreTab = { Explore: { screen: ExploreScreen, linking: 'explore' } };

export const exploreRoutes = {
  Look: { screen: LookScreen, linking: 'explore/:id' },
  Recreate: { screen: RecreateScreen, linking: 'explore/:id/recreate' },
  Member: { screen: MemberScreen, linking: 'members/:id' },
  Follows: { screen: FollowsScreen, linking: 'members/:id/:list(followers|following)' },
  Blocked: { screen: BlockedScreen, linking: 'settings/blocked' },
};

import {SearchScreen} from '../../screens/Search/SearchScreen';
import {TrendingLooksScreen} from '../../screens/TrendingLooks/TrendingLooksScreen';

export const DISCOVERY_SCREENS = [
  {name: 'Search', component: SearchScreen},
  {name: 'TrendingLooks', component: TrendingLooksScreen},
];

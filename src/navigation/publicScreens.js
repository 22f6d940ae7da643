import BuildingFactsScreen from '../screens/BuildingFactsScreen';
import DiningScreen from '../screens/DiningScreen';
import IssueListScreen from '../screens/IssueListScreen';
import LobbyFinderScreen from '../screens/LobbyFinderScreen';
import MapScreen from '../screens/MapScreen';
import NavigateScreen from '../screens/NavigateScreen';
import PublicationsScreen from '../screens/PublicationsScreen';
import ReaderScreen from '../screens/ReaderScreen';
import RestaurantScreen from '../screens/RestaurantScreen';
import RouteDetailScreen from '../screens/RouteDetailScreen';
import RouteListScreen from '../screens/RouteListScreen';
import ShuttleScreen from '../screens/ShuttleScreen';
import TransportScreen from '../screens/TransportScreen';

export const publicScreens = {
  BuildingFacts: BuildingFactsScreen,
  Dining: DiningScreen,
  IssueList: IssueListScreen,
  LobbyFinder: LobbyFinderScreen,
  Map: MapScreen,
  Navigate: NavigateScreen,
  Publications: PublicationsScreen,
  Reader: ReaderScreen,
  Restaurant: RestaurantScreen,
  RouteDetail: RouteDetailScreen,
  RouteList: RouteListScreen,
  Shuttle: ShuttleScreen,
  Transport: TransportScreen,
};

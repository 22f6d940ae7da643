import BuildingFactFields from './BuildingFactFields';
import BuildingFields from './BuildingFields';
import DestinationFields from './DestinationFields';
import HolidayFields from './HolidayFields';
import IssueFields from './IssueFields';
import LobbyZoneFields from './LobbyZoneFields';
import NoticeFields from './NoticeFields';
import PeriodicalFields from './PeriodicalFields';
import RestaurantFields from './RestaurantFields';
import RouteFields from './RouteFields';
import ShuttleLineFields from './ShuttleLineFields';
import TransportPointFields from './TransportPointFields';

export const FIELDS_BY_TYPE = {
  building: BuildingFields,
  'building-facts': BuildingFactFields,
  destinations: DestinationFields,
  holidays: HolidayFields,
  issues: IssueFields,
  'lobby-zones': LobbyZoneFields,
  notices: NoticeFields,
  periodicals: PeriodicalFields,
  restaurants: RestaurantFields,
  routes: RouteFields,
  'shuttle-lines': ShuttleLineFields,
  'transport-points': TransportPointFields,
};

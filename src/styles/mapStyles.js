export const mapPalettes = {
  day: {
    land: '#ECE8DF',
    building: '#E3DED2',
    water: '#B9D7EA',
    park: '#CFE3C3',
    road: '#FFFFFF',
    highway: '#F6E7B8',
    label: '#665F54',
    route: '#9A7412',
    routeCasing: '#FFFFFF',
    position: '#2A6FC9',
    positionHalo: 'rgba(42, 111, 201, 0.2)',
  },
  night: {
    land: '#191922',
    building: '#1F1F2A',
    water: '#0D1A2B',
    park: '#162A22',
    road: '#333342',
    highway: '#463F2E',
    label: '#9C9AA6',
    route: '#E8C76B',
    routeCasing: '#0A0A0F',
    position: '#6AAAEA',
    positionHalo: 'rgba(106, 170, 234, 0.22)',
  },
};

export const routeStroke = { width: 5, casingWidth: 9, dashPattern: [1, 9] };

/** Text on a colour that the timetable feed chooses, in either theme. */
export const LINE_TEXT_COLORS = { dark: '#000000', light: '#FFFFFF' };

function createGoogleMapStyle({ land, building, water, park, road, highway, label }) {
  const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
  const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });
  return [
    paint('all', 'geometry', land),
    paint('all', 'labels.text.fill', label),
    paint('all', 'labels.text.stroke', land),
    paint('landscape.man_made', 'geometry', building),
    paint('poi.park', 'geometry', park),
    paint('road', 'geometry', road),
    paint('road.highway', 'geometry', highway),
    paint('water', 'geometry', water),
    hide('poi.business', 'all'),
    hide('road', 'labels.icon'),
  ];
}

export const googleMapStyles = {
  day: createGoogleMapStyle(mapPalettes.day),
  night: createGoogleMapStyle(mapPalettes.night),
};

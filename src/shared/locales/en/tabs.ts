export const tabs = {
  map: 'Map',
  spots: 'Spots',
  favourites: 'Favourites',
  settings: 'Settings',
};

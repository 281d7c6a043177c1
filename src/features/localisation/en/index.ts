import catalog from './catalog.json';
import common from './common.json';
import favourites from './favourites.json';
import glossary from './glossary.json';
import history from './history.json';
import home from './home.json';
import leaflet from './leaflet.json';
import medication from './medication.json';
import scanner from './scanner.json';
import search from './search.json';
import settings from './settings.json';

export const enResources = {
  catalog,
  common,
  favourites,
  glossary,
  history,
  home,
  leaflet,
  medication,
  scanner,
  search,
  settings,
};

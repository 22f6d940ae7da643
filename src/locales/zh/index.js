import common from './common';
import dining from './dining';
import editor from './editor';
import facts from './facts';
import formats from './formats';
import home from './home';
import journey from './journey';
import notices from './notices';
import publications from './publications';
import routes from './routes';
import saved from './saved';
import search from './search';
import settings from './settings';
import shuttle from './shuttle';
import transport from './transport';
import units from './units';

export default {
  common,
  dining,
  editor,
  facts,
  formats,
  home,
  journey,
  notices,
  publications,
  routes,
  saved,
  search,
  settings,
  shuttle,
  transport,
  units,
};

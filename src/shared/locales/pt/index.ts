import { admin } from './admin';
import { alerts } from './alerts';
import { common } from './common';
import { credits } from './credits';
import { estimates } from './estimates';
import { favourites } from './favourites';
import { forms } from './forms';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { privacy } from './privacy';
import { radar } from './radar';
import { reports } from './reports';
import { settings } from './settings';
import { spots } from './spots';
import { states } from './states';
import { suggestions } from './suggestions';
import { tabs } from './tabs';
import { time } from './time';
import { units } from './units';
import { widgets } from './widgets';

export const pt = {
  common,
  forms,
  tabs,
  time,
  units,
  states,
  estimates,
  spots,
  favourites,
  location,
  settings,
  credits,
  map,
  radar,
  reports,
  photos,
  suggestions,
  admin,
  widgets,
  alerts,
  privacy,
};

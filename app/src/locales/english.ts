import account from './en/account.json';
import ai from './en/ai.json';
import auth from './en/auth.json';
import calendar from './en/calendar.json';
import canvas from './en/canvas.json';
import chat from './en/chat.json';
import closet from './en/closet.json';
import common from './en/common.json';
import errors from './en/errors.json';
import explore from './en/explore.json';
import home from './en/home.json';
import lens from './en/lens.json';
import messages from './en/messages.json';
import moderation from './en/moderation.json';
import outfits from './en/outfits.json';
import profile from './en/profile.json';
import shop from './en/shop.json';
import stylist from './en/stylist.json';
import sync from './en/sync.json';
import terms from './en/terms.json';
import trips from './en/trips.json';
import tryOn from './en/tryOn.json';

export const english = {
  account,
  ai,
  auth,
  calendar,
  canvas,
  chat,
  closet,
  common,
  errors,
  explore,
  home,
  lens,
  messages,
  moderation,
  outfits,
  profile,
  shop,
  stylist,
  sync,
  terms,
  trips,
  tryOn,
};

import auth from './en/auth.json';
import challenges from './en/challenges.json';
import common from './en/common.json';
import countries from './en/countries.json';
import home from './en/home.json';
import impact from './en/impact.json';
import learn from './en/learn.json';
import map from './en/map.json';
import profile from './en/profile.json';
import scan from './en/scan.json';
import verify from './en/verify.json';

/** One namespace per feature. */
export const en = {
  auth,
  challenges,
  common,
  countries,
  home,
  impact,
  learn,
  map,
  profile,
  scan,
  verify,
};

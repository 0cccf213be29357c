import achievements from './en/achievements.json';
import auth from './en/auth.json';
import challenges from './en/challenges.json';
import common from './en/common.json';
import countries from './en/countries.json';
import friends from './en/friends.json';
import home from './en/home.json';
import impact from './en/impact.json';
import incentives from './en/incentives.json';
import leaderboard from './en/leaderboard.json';
import learn from './en/learn.json';
import map from './en/map.json';
import moderation from './en/moderation.json';
import notifications from './en/notifications.json';
import passkeys from './en/passkeys.json';
import profile from './en/profile.json';
import scan from './en/scan.json';
import verify from './en/verify.json';

/** One namespace per feature. */
export const en = {
  achievements,
  auth,
  challenges,
  common,
  countries,
  friends,
  home,
  impact,
  incentives,
  leaderboard,
  learn,
  map,
  moderation,
  notifications,
  passkeys,
  profile,
  scan,
  verify,
};

import { account, paywall, renewal, welcome } from './en/account';
import { browse, downloads } from './en/browse';
import { check, flipping } from './en/check';
import { common } from './en/common';
import { item, memory } from './en/item';
import { kana } from './en/kana';
import { partsOfSpeech } from './en/partsOfSpeech';
import { catchUp, plan } from './en/plan';
import { progress } from './en/progress';
import { settings } from './en/settings';
import { home, round, summary } from './en/study';
import { sync } from './en/sync';
import { when } from './en/when';

export const strings = {
  account,
  browse,
  catchUp,
  check,
  common,
  downloads,
  flipping,
  home,
  item,
  kana,
  memory,
  partsOfSpeech,
  paywall,
  plan,
  progress,
  renewal,
  round,
  settings,
  summary,
  sync,
  welcome,
  when,
};

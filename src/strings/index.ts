import { account, paywall, renewal, welcome } from './en/account';
import { browse, downloads } from './en/browse';
import { check, flipping } from './en/check';
import { common } from './en/common';
import { item, memory, structureTerms } from './en/item';
import { kana } from './en/kana';
import { partsOfSpeech, registers, wordLabels } from './en/partsOfSpeech';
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
  registers,
  renewal,
  round,
  settings,
  structureTerms,
  summary,
  sync,
  welcome,
  when,
  wordLabels,
};

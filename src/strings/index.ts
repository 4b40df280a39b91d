import { account, paywall, renewal, welcome } from './en/account';
import { browse, downloads } from './en/browse';
import { check, flipping } from './en/check';
import { common } from './en/common';
import { item, memory, structureTerms } from './en/item';
import { kana } from './en/kana';
import { partsOfSpeech, registers, wordLabels } from './en/partsOfSpeech';
import { catchUp, plan } from './en/plan';
import { progress } from './en/progress';
import { round, secondTry, summary, tricky } from './en/round';
import { settings } from './en/settings';
import { home } from './en/study';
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
  secondTry,
  settings,
  structureTerms,
  summary,
  sync,
  tricky,
  welcome,
  when,
  wordLabels,
};

import { count } from './format';

export const welcome = {
  pitch: 'Open it, and study what is due.',
  sampleMeaning: 'to learn by heart',
  content: 'Words, grammar and kana from N5 to N1, with an example for every word and pattern.',
  rounds: 'Short rounds: swipe away what you know.',
  schedule: 'Each card returns just before you would forget it, online or off.',
  signIn: 'Sign in with email',
  noPassword: 'No password. We email you a code.',
  notices: {
    expired: 'You have been signed out. Sign in again: your answers are safe on this device.',
    deleted: 'Your account has been deleted.',
    late: 'That sign-in has expired. Sign in again.',
    failed: 'Signing in did not work. Check your connection and try again.',
  },
  elsewhere: 'The app is open in another tab',
  elsewhereDetail: 'It works in one tab at a time, so that nothing is lost.',
  useHere: 'Use it here',
  unreadable: 'Your data could not be opened',
  unreadableDetail:
    'Nothing has been changed. Check that this device has free space, then try again.',
  newerFormat: 'It was saved by a newer version of the app. Update the app to open it.',
  crashed: 'Something went wrong',
  crashedDetail: 'Your answers are saved.',
};

export const paywall = {
  title: 'Subscribe',
  levels: 'Every level from N5 to N1, and kana',
  offline: 'Downloads for studying offline',
  widgets: 'Home Screen and Lock Screen widgets',
  plans: 'Plan',
  plan: { month: 'Monthly', year: 'Yearly' },
  price: (price: string, period: string): string => `${price} a ${period}`,
  localStore:
    'This is the local store: it takes no money. The subscription renews until you cancel it.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  restored: 'Your subscription is active.',
  noneFound: 'No active subscription found',
  cancelled: 'The purchase was cancelled.',
  unchecked: 'Your subscription could not be checked',
  uncheckedDetail: 'If you already have one, there is no need to buy it again.',
  storeError: 'The store cannot be reached. Check your connection and try again.',
};

export const renewal = {
  title: 'Welcome back',
  checking: 'Checking your subscription…',
  unconfirmed: 'Your subscription needs checking',
  unconfirmedDetail:
    'Connect to the internet once, and make sure that this device’s date is right. Your answers are safe.',
};

export const account = {
  title: 'Account',
  signedInAs: 'Signed in as',
  subscription: 'Subscription',
  standings: {
    none: (): string => 'Not subscribed',
    renews: (end: string): string => `Active, renews on ${end}`,
    ends: (end: string): string => `Cancelled, ends on ${end}`,
    grace: (end: string, graceEnd: string): string =>
      `Its period ended on ${end}. Go online by ${graceEnd} to check it`,
    lapsed: (end: string): string => `Its period ended on ${end}. Go online to check it`,
  },
  manage: 'Manage',
  manageSpoken: 'Manage subscription',
  restore: 'Restore purchases',
  signOut: 'Sign out',
  signOutOffline:
    'The server cannot be reached. Signing in again needs a network, so you cannot study until you have one.',
  signOutWaiting: (answers: number): string =>
    `${count(answers, 'answer')} not yet synced will stay on this device, and upload when you next sign in here.`,
  delete: 'Delete account',
  deleteWarning:
    'This deletes your schedule, history, bookmarks and subscription record from the server and from this device, and signs out your other devices. It cannot be undone.',
  deleteUnconfirmed:
    'The server did not answer, so the deletion is not confirmed. Try again when you are online.',
  deleteConfirm: 'Delete everything',
};

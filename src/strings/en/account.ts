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
    failed: 'Signing in did not work. Check your connection and try again.',
  },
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
  inactive: 'Not subscribed',
  renews: (date: string): string => `Active, renews on ${date}`,
  ends: (date: string): string => `Cancelled, ends on ${date}`,
  manage: 'Manage',
  manageSpoken: 'Manage subscription',
  restore: 'Restore purchases',
  signOut: 'Sign out',
  signOutWaiting: (answers: number): string =>
    `${count(answers, 'answer')} not yet synced will stay on this device, and upload when you next sign in here.`,
  delete: 'Delete account',
  deleteWarning:
    'This deletes your schedule, history, bookmarks and subscription record from the server and from this device, and signs out your other devices. It cannot be undone.',
  deleteConfirm: 'Delete everything',
};

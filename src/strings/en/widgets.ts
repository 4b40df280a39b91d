export const widgets = {
  signedOut: 'Sign in to see words',
  locked: 'Subscription needed',
  empty: {
    all: 'Download a level to see words',
    bookmarks: 'No bookmarks yet',
    due: 'Nothing due today',
  },
};

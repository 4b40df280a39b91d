export const browse = {
  title: 'Browse',
  kind: 'Kind of card',
  kinds: { vocab: 'Vocabulary', grammar: 'Grammar', kana: 'Kana' },
  level: 'Level',
  allLevels: 'All',
  search: 'Search',
  searchHint: 'Japanese, romaji or English',
  clearSearch: 'Clear search',
  noMatches: 'No matches',
  noMatchesDetail: 'Try the dictionary form, another spelling or another level.',
  bookmarks: 'Bookmarks',
  noBookmarks: 'No bookmarks yet',
  noBookmarksDetail: 'Open an item and tap the bookmark to keep it here.',
  removeBookmark: (word: string): string => `Remove bookmark: ${word}`,
  bookmarksElsewhere: 'Download this level to see its bookmarks',
};

export const downloads = {
  title: 'Downloads',
  prompt: 'Download this level to study offline',
  download: 'Download',
  update: 'Update',
  size: (bytes: number): string =>
    bytes < 1e6 ? `${Math.max(1, Math.round(bytes / 1e3))} KB` : `${(bytes / 1e6).toFixed(1)} MB`,
  states: {
    downloading: 'Downloading…',
    ready: 'On this device',
    stale: 'A newer version is available',
    failed: 'The download failed',
  },
  updateFailed: 'The update failed. You can still study this level',
  updateApp: 'Update the app to download this level',
  updateAppForVersion: 'Update the app to get this level’s newer version',
  progress: (level: string): string => `${level} download`,
  remove: (level: string): string => `Remove ${level}`,
  keepsProgress: 'Removing a download keeps your progress.',
};

import { File, Paths } from 'expo-file-system';

import type { DeckFileStore } from '@/domain/ports/storage';

// Paths stay relative, since iOS moves the app's folder at every update.
const fileAt = (path: string): File => new File(Paths.document, path);

export const deckFiles: DeckFileStore = {
  read: (path) => fileAt(path).text(),
  write: async (path, text) => fileAt(path).write(text),
  remove: async (path) => {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
};

import { failedAs } from '@/domain/ports/backend';
import type { AppPlatform } from '@/domain/ports/platform';

/** Deck files first, since only the archive knows their names. */
export async function wipeAccount(
  { archiveFor, deckFiles }: AppPlatform,
  userId: string,
): Promise<void> {
  const archive = archiveFor(userId);
  for (const { installed } of (await archive.load()).shelf)
    if (installed) await deckFiles.remove(installed.localPath);
  await archive.wipe();
}

/** The accounts with data on this device, other than `except`, that the server says were deleted. */
export async function deletedUserIds(
  { backend, storedUserIds }: AppPlatform,
  except?: string,
): Promise<string[]> {
  const deleted: string[] = [];
  for (const userId of await storedUserIds())
    if (userId !== except && (await backend.wasDeleted(userId))) deleted.push(userId);
  return deleted;
}

export async function revokeLeftSessions({ backend, vault }: AppPlatform): Promise<void> {
  for (const token of await vault.readUnrevoked()) {
    await backend
      .as(token)
      .signOut()
      .catch((error) => {
        if (!failedAs(error, 'unauthorized')) throw error;
      });
    await vault.writeUnrevoked((await vault.readUnrevoked()).filter((other) => other !== token));
  }
}

/** A phone runs one copy of the app. */
export const claimStorage: (onLost: () => void) => Promise<void> = async () => undefined;

/** Only Android keeps JavaScript running for a second root. */
export const useFreshRuntime = (): boolean => true;

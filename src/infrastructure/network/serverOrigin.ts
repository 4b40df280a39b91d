/** Set when the app is built; the default reaches a server on a simulator's own computer. */
const address: string = process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:4280';

export const serverOrigin = address.replace(/\/+$/, '');

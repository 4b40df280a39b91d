/** The API and the server's own pages, which must never be answered with the app. */
export const SERVER_PATHS = /^\/(api|auth|billing)([/?]|$)/;

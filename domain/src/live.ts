/** The socket's close code for a token that is wrong, expired or revoked. */
export const CLOSE_UNAUTHORIZED = 4401;

export const apiUrlKey = 'pleat.apiUrl';

/** One session per server, so that a token is never sent to another. */
export const sessionKey = (apiUrl: string): string => `pleat.session.${apiUrl}`;

/** Set this key to anything to have the camera refused, as a phone's owner might. */
export const cameraDeniedKey = 'pleat.cameraDenied';

export const pushTokenKey = 'pleat.pushToken';

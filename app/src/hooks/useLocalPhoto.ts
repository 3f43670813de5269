import { use } from 'react';
import { AccountContext } from './useAccount.ts';

/**
 * The address to draw a picture from: this phone's own copy while it has one, else the URL itself. It stays the same
 * when the server's URL takes the local one's place in a record, so the picture never blanks.
 */
export const useLocalPhoto = (url: string): string => use(AccountContext)?.photos.localCopy(url) ?? url;

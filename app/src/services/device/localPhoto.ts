// iOS moves an app's folder at each update, so a record holds a photo's name and never its path.
const scheme = 'local:';

export const isLocalPhoto = (address: string): boolean => address.startsWith(scheme);

export const localPhotoAddress = (fileName: string): string => scheme + fileName;

export const localPhotoName = (address: string): string => address.slice(scheme.length);

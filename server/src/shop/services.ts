import { type Download, guardedDownload, publicInternet } from './download.ts';

export type ShopServices = { downloadPicture: Download };

export const shopServices = (): ShopServices => ({ downloadPicture: guardedDownload(publicInternet) });

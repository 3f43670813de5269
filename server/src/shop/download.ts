import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, fetch } from 'undici';

export type Download = (url: string) => Promise<Buffer>;

export type DownloadRules = {
  resolve: (hostname: string) => Promise<LookupAddress[]>;
  mayReach: (address: string) => boolean;
  maxBytes: number;
  /** For the whole download, redirects included. */
  timeoutMs: number;
};

const globalUnicast = ipaddr.parseCIDR('2000::/3');

export const isPublicAddress = (address: string): boolean => {
  const ip = ipaddr.process(address);
  return ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(globalUnicast));
};

export const publicInternet: DownloadRules = {
  resolve: (hostname) => lookup(hostname, { all: true }),
  mayReach: isPublicAddress,
  maxBytes: 10 * 1024 * 1024,
  timeoutMs: 10_000,
};

/** Judges the very addresses that a socket is given, so neither a redirect nor a second DNS answer gets past. */
const guardedConnector = ({ resolve, mayReach }: DownloadRules): buildConnector.connector => {
  const refusal = (hostname: string): Error => new Error(`${hostname} is not a public address`);
  const connect = buildConnector({
    autoSelectFamily: true,
    lookup: (hostname, _options, done) => {
      resolve(hostname).then(
        (found) => done(found.every(({ address }) => mayReach(address)) ? null : refusal(hostname), found),
        (error: unknown) => done(error as Error, []),
      );
    },
  });
  // Node does not look up a host that is an address already.
  return (options, done) =>
    isIP(options.hostname) && !mayReach(options.hostname)
      ? done(refusal(options.hostname), null)
      : connect(options, done);
};

/** Fetches addresses that someone outside chose. */
export const guardedDownload = (rules: DownloadRules): Download => {
  const dispatcher = new Agent({ connect: guardedConnector(rules) });
  return async (url) => {
    const { ok, status, body } = await fetch(url, {
      dispatcher,
      headers: { accept: 'image/*', 'user-agent': 'Pleat' },
      signal: AbortSignal.timeout(rules.timeoutMs),
    });
    const chunks: Uint8Array[] = [];
    let size = 0;
    // Counted as it unpacks, since a compressed reply can be far larger than its stated length.
    for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
      size += chunk.length;
      if (size > rules.maxBytes) throw new Error(`The file is larger than ${rules.maxBytes} bytes`);
      chunks.push(chunk);
    }
    if (!ok) throw new Error(`The store answered ${status}`);
    return Buffer.concat(chunks);
  };
};

/** A self-hosted server that speaks OpenAI's protocol. */
export type ModelServer = { url: string; name?: string; key?: string };

/** The address in the settings may be the server's own, or end in /v1, or in /v1 and the route. */
export const apiBaseOf = (url: string, route: string): string => {
  const address = url.replace(/\/+$/, '');
  const base = address.endsWith(route) ? address.slice(0, -route.length) : address;
  return new URL(base).pathname === '/' ? `${base}/v1` : base;
};

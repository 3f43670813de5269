import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// The server sends JSON and images, never a page, so nothing may load and the headers for pages are left out.
const setHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export const securityHeaders: onRequestHookHandler = (request, reply, done) =>
  setHeaders(request.raw, reply.raw, () => done());

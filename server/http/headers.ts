import type { RequestHandler } from "express";
import helmet from "helmet";

/** Helmet's headers, with a policy that allows nothing but `sources`. */
export const securityHeaders = (
  sources: Record<string, string[]> = {},
): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to https, which a relay on a LAN lacks.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'self'"],
        ...sources,
      },
    },
    // These belong to whatever ends TLS; on plain http they only log errors.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

/** A sheet is for those who hold its link, and only until it is stopped. */
export const keepPrivate: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Robots-Tag", "noindex");
  next();
};

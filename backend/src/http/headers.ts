import helmet from "helmet";

export function securityHeaders(
  publicUrl: string,
  returnAddresses: string[],
): ReturnType<typeof helmet> {
  const secure = publicUrl.startsWith("https:");
  // Browsers hold the redirect after a form against form-action too.
  const returnTargets = returnAddresses
    .map((address) => new URL(address))
    .map((url) => (url.origin === "null" ? url.protocol : url.origin));
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        mediaSrc: ["'self'", "blob:"],
        frameSrc: ["blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'self'"],
        formAction: ["'self'", ...returnTargets],
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    // The sign-in popup must reach the app that opened it, also from another origin.
    crossOriginOpenerPolicy: false,
  });
}

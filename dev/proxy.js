const fs = require("node:fs");
const https = require("node:https");
const path = require("node:path");

const { createProxyMiddleware } = require("http-proxy-middleware");

const DEV_API_PORT = process.env.DEV_API_PORT ?? "8443";
const DEV_SITES_PORT = process.env.DEV_SITES_PORT ?? "8090";
const CERTIFICATE_PATH = path.join(__dirname, "..", ".dev", "certificate.pem");

/** Closes the connection, so that the app sees a stopped server as unreachable. */
function closeConnection(_error, request) {
  request.socket.destroy();
}

function createApiProxy() {
  return createProxyMiddleware({
    target: `https://127.0.0.1:${DEV_API_PORT}`,
    changeOrigin: true,
    xfwd: true,
    headers: { "X-Forwarded-Prefix": "/api" },
    pathRewrite: { "^/api": "" },
    agent: new https.Agent({ ca: fs.readFileSync(CERTIFICATE_PATH) }),
    on: { error: closeConnection },
  });
}

/** Wraps Metro's middleware: /api goes to the TLS server, and /sites to the fixture sites. */
function createProxy(metroMiddleware) {
  const sitesProxy = createProxyMiddleware({ target: `http://127.0.0.1:${DEV_SITES_PORT}` });
  let apiProxy;

  return (request, response, next) => {
    if (request.url.startsWith("/sites/")) return sitesProxy(request, response, next);
    if (!request.url.startsWith("/api/")) return metroMiddleware(request, response, next);
    if (!fs.existsSync(CERTIFICATE_PATH)) return closeConnection(null, request);
    // The server can write its certificate after Metro has started.
    apiProxy ??= createApiProxy();
    return apiProxy(request, response, next);
  };
}

module.exports = { createProxy };

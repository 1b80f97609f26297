# The build context is the repository root.
FROM node:20-bookworm-slim

WORKDIR /app
COPY package.json package-lock.json ./
COPY common/package.json common/
COPY backend/package.json backend/
# The root's install script builds a part of the app, which the proxy does not need.
RUN npm ci --omit=dev --ignore-scripts --workspace backend --workspace common \
  && npm cache clean --force

COPY common/data common/data
COPY common/src common/src
COPY backend/src backend/src

# A new named volume inherits this owner.
RUN install -d -o node -g node /models
USER node

ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 MODELS_DIRECTORY=/models
EXPOSE 8787
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]

# Node runs without npm, so that it receives SIGTERM itself.
CMD ["node", "--import", "tsx", "backend/src/main.ts"]

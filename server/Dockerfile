# Build from the repository root: docker build --file server/Dockerfile --tag dexday-server .
FROM node:22-slim AS build
WORKDIR /dexday/server
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci --ignore-scripts
COPY domain /dexday/domain
COPY src/assets/fonts /dexday/src/assets/fonts
COPY server ./
RUN npm run build

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci --omit=dev --ignore-scripts && npm cache clean --force
COPY --from=build /dexday/server/dist dist
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT ?? 3000}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/server/src/main.js"]

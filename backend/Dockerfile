# From the repository's root: docker build -f backend/Dockerfile .
FROM node:22-bookworm-slim AS build
WORKDIR /baylet
COPY package.json package-lock.json .npmrc ./
COPY packages packages
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend
COPY tsconfig.base.json ./
COPY backend backend
RUN npm run build

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4100
WORKDIR /baylet
COPY --from=build /baylet .
USER node
EXPOSE 4100
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "backend/dist/index.js"]

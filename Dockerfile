FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
# Valhalla's package brings every library that it needs but this one.
RUN apt-get update && apt-get install --yes --no-install-recommends libbsd0 && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/package npm install --global /package/car-convoy-social-*.tgz \
  && npm cache clean --force && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
# So that `convoy backup <file>` has somewhere to write.
WORKDIR /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["convoy"]
CMD ["serve"]

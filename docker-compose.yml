# docker compose --env-file backend/.env up --build --detach
services:
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: baylet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in backend/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=baylet]
      interval: 5s
      retries: 20

  api:
    build:
      context: .
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 60s
    depends_on:
      database:
        condition: service_healthy
    env_file: backend/.env
    environment:
      DATABASE_URL: postgres://baylet:${POSTGRES_PASSWORD}@database/baylet
      HOST: 0.0.0.0
      PORT: 4100
    # Loopback only: a proxy on this machine adds TLS.
    ports:
      - 127.0.0.1:4100:4100

volumes:
  database:

name: cloche

x-backend: &backend
  build: .
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgresql://cloche:${POSTGRES_PASSWORD:?}@postgres/cloche
    REDIS_URL: redis://redis
    PUBLIC_BASE_URL: https://${DOMAIN:?}
    TRUSTED_PROXY_COUNT: 1
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy_data:/data
    depends_on: [api]

  api:
    <<: *backend
    stop_grace_period: 25s
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      interval: 30s

  worker:
    <<: *backend
    command: celery --app cloche.wsgi:celery worker --concurrency 2

  beat:
    <<: *backend
    command: celery --app cloche.wsgi:celery beat

  migrate:
    <<: *backend
    command: python -m cloche.migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: cloche
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres_data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username cloche
      interval: 5s
      retries: 12

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    command: redis-server --appendonly yes
    volumes:
      - redis_data:/data

volumes:
  caddy_data:
  postgres_data:
  redis_data:

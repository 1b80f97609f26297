name: mafhoom

x-build: &build
  context: ..
  dockerfile: deploy/Dockerfile

services:
  # Installs the missing models and exits. An empty LANGUAGES installs all of them.
  models:
    build: *build
    command: npm run models:download -- ${LANGUAGES:-}
    environment:
      MODELS_BASE_URL: ${MODELS_BASE_URL:-}
    volumes:
      - models:/models

  proxy:
    build: *build
    depends_on:
      models:
        condition: service_completed_successfully
    deploy:
      replicas: ${REPLICA_COUNT:-2}
    environment:
      MAX_LENGTH_FACTOR: ${MAX_LENGTH_FACTOR:-}
      RATE_LIMIT_PER_MINUTE: ${RATE_LIMIT_PER_MINUTE:-}
      TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
      WORKER_COUNT: ${WORKER_COUNT:-}
    networks:
      - internal
    read_only: true
    restart: unless-stopped
    # Longer than the longest request.
    stop_grace_period: 20s
    tmpfs:
      - /tmp
    volumes:
      - models:/models:ro

  nginx:
    image: nginx:1.28-alpine
    command: ['nginx', '-c', '/etc/nginx/mafhoom/nginx.conf', '-g', 'daemon off;']
    depends_on:
      proxy:
        condition: service_healthy
    networks:
      - default
      - internal
    ports:
      - '443:443'
    restart: unless-stopped
    stop_grace_period: 20s
    volumes:
      - ./nginx:/etc/nginx/mafhoom:ro
      - ./certificates:/etc/nginx/certificates:ro

networks:
  # Has no route to the internet.
  internal:
    internal: true

volumes:
  models:

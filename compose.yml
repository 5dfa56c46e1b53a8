name: hourfern

services:
  app:
    build: .
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://hourfern@db/hourfern
      # Kept out of the address, where some characters would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      SMTP_URL: ${SMTP_URL:?set it in .env}
      MAIL_FROM: ${MAIL_FROM:?set it in .env}
      PORT: 3000
      # The app publishes no port, so only Caddy calls it from a private address.
      TRUST_PROXY: uniquelocal
    depends_on:
      db:
        condition: service_healthy
    logging:
      driver: local

  db:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: hourfern
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=hourfern"]
      interval: 5s
      retries: 12

  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    environment:
      SITE_ADDRESS: ${SITE_ADDRESS:?set it in .env}
    ports:
      - "80:80"
      - "443:443"
      - "443:443/udp"
    volumes:
      - ./infra/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - app

volumes:
  database:
  certificates:

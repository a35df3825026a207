# Put DOMAIN, POSTGRES_PASSWORD (letters and digits) and SMTP_URL in a file named .env, then: docker compose up -d
# Any other setting of the server can go in that file too.
services:
  proxy:
    image: caddy:2
    configs: [{ source: caddyfile, target: /etc/caddy/Caddyfile }]
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    restart: unless-stopped

  convoy:
    build: .
    env_file: [{ path: .env, required: false }]
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      TRUST_PROXY: '1'
      DATABASE_URL: postgres://convoy:${POSTGRES_PASSWORD:?}@postgres/convoy
      VALKEY_URL: redis://valkey
      SMTP_URL: ${SMTP_URL:?without mail, sign-in codes would be written to the log}
    volumes: ['data:/data']
    depends_on:
      postgres: { condition: service_healthy }
      valkey: { condition: service_started }
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: convoy
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username convoy
      interval: 5s
    volumes: ['database:/var/lib/postgresql/data']
    restart: unless-stopped

  valkey:
    image: valkey/valkey:8
    command: ['valkey-server', '--save', '']
    restart: unless-stopped

configs:
  caddyfile:
    content: |
      {
        # An error's line would otherwise hold the whole request, with any place or private link in it.
        log default {
          format filter {
            wrap json
            fields {
              request delete
            }
          }
        }
      }
      ${DOMAIN:?} {
        reverse_proxy convoy:3000
      }

volumes:
  certificates:
  data:
  database:

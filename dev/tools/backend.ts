import type { DevPorts } from "../ports";

export interface Command {
  name: string;
  command: string;
  env?: Record<string, string>;
}

/** The inbox shows sign-in codes, so it listens on the loopback interface only. */
export function getInboxCommand(ports: DevPorts): Command {
  return {
    name: "inbox",
    command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.inbox}`,
  };
}

/** `host` is the interface to listen on; empty means all, which a phone needs. */
export function getServerCommand(ports: DevPorts, databaseUrl: string, host: string): Command {
  return {
    name: "server",
    command: "go -C server run ./cmd/server",
    env: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: "development-only-secret-of-32-bytes",
      HTTP_ADDRESS: `${host}:${ports.api}`,
      SMTP_HOST: "127.0.0.1",
      SMTP_PORT: String(ports.smtp),
      SMTP_TLS: "none",
      MAIL_FROM: "Rollcue <sign-in@rollcue.example>",
      CORS_ORIGINS: `http://localhost:${ports.app},http://127.0.0.1:${ports.app}`,
      IP_REQUESTS_PER_MINUTE: "6000",
    },
  };
}

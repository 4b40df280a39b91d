import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { Config } from '../config/config';

export function originOf(host: string, port: number): string {
  return new URL(`http://${host.includes(':') ? `[${host}]` : host}:${port}`).origin;
}

/** Where the web build is served. Never taken from a request, whose sender chooses its Host. */
export function ownOrigins(app: FastifyInstance, config: Config): string[] {
  const { port } = app.server.address() as AddressInfo;
  const hosts = config.production ? [] : [config.host, '127.0.0.1', 'localhost'];
  const origins = hosts.map((host) => originOf(host, port));
  return [...new Set(config.publicUrl ? [config.publicUrl, ...origins] : origins)];
}

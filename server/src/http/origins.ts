import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import sortBy from 'lodash-es/sortBy.js';

const EVERY_ADDRESS = /\/\/(0\.0\.0\.0|\[::\]):/;

/** A home network is likelier to be 192.168 or 10 than a container's bridge or a tunnel is. */
const networkAddress = (): string | undefined =>
  sortBy(
    Object.values(networkInterfaces())
      .flatMap(addresses => addresses ?? [])
      .filter(({ internal, family }) => !internal && family === 'IPv4')
      .map(({ address }) => address),
    address => !address.startsWith('192.168.'),
    address => !address.startsWith('10.'),
  )[0];

/** Where this machine finds the server. */
export const localOrigin = (app: FastifyInstance): string =>
  app.listeningOrigin.replace(EVERY_ADDRESS, '//127.0.0.1:');

/** Where other devices find it, if it listens to them. */
export const networkOrigin = (app: FastifyInstance): string =>
  app.listeningOrigin.replace(
    EVERY_ADDRESS,
    () => `//${networkAddress() ?? '127.0.0.1'}:`,
  );

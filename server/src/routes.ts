import type { FastifyPluginAsync } from 'fastify';
import { browserApp } from './http/browserApp';
import { healthRoute } from './http/health';
import { competitionRoutes } from './league/routes';
import { syncRoutes } from './sync/routes';
import { writeRoutes } from './writes/routes';

export const ROUTES: FastifyPluginAsync[] = [
  healthRoute,
  writeRoutes,
  syncRoutes,
  competitionRoutes,
  browserApp,
];

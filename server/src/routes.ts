import type { FastifyPluginAsync } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { browserApp } from './http/browserApp';
import { healthRoute } from './http/health';
import { competitionRoutes } from './league/routes';
import { linkRoutes } from './links/routes';
import { wellKnownRoutes } from './links/wellKnown';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { writeRoutes } from './writes/routes';
import { memberRoutes } from './members/routes';

export const ROUTES: FastifyPluginAsync[] = [
  healthRoute,
  accountRoutes,
  memberRoutes,
  writeRoutes,
  syncRoutes,
  competitionRoutes,
  mediaRoutes,
  linkRoutes,
  wellKnownRoutes,
  browserApp,
];

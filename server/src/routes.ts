import type { FastifyPluginAsync } from 'fastify';
import { browserApp } from './http/browserApp';
import { healthRoute } from './http/health';

export const ROUTES: FastifyPluginAsync[] = [healthRoute, browserApp];

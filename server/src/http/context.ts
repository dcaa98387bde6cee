import type { User } from '@league/rules';
import type { RoomCheck } from '../database/room';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    database: Database;
    room: RoomCheck;
    /** What links start with: `PUBLIC_URL`, or else the address where other devices find the server. */
    publicUrl(): string;
    /** Every route, as `METHOD /path`. */
    routeNames: string[];
  }
  interface FastifyRequest {
    /** Who is calling. Not set on an open route. */
    user: User;
  }
  interface FastifyContextConfig {
    /** A route needs a session unless it says `config: { open: true }`. */
    open?: boolean;
  }
}

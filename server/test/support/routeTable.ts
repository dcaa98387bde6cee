import { openLeague } from './league';
import { addCoorganizer, invite } from './members';
import { pictureForm, plainPicture } from './pictures';
import {
  aChampionship,
  aDay,
  aGroup,
  aMark,
  aMatch,
  anAdjustment,
  anAthlete,
  anEvent,
  aTeam,
  edited,
  newId,
} from './records';

/** A league with one caller of each standing, each of whom owns nothing else. */
export const createWorld = async server => {
  const league = await openLeague(server);
  const { owner, group } = league;
  const [stranger, invited, removed, active] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signUp()),
  );
  const invitation = await invite(owner, group, invited.user.email);
  await addCoorganizer(owner, group, active);
  const membership = await addCoorganizer(owner, group, removed);
  await owner.must('DELETE', membership);
  const picture = await plainPicture('red').png().toBuffer();
  const { url } = await owner.must('POST', '/media', pictureForm(picture));
  return {
    ...league,
    invitation,
    picture,
    pictureName: url.split('/').at(-1),
    goal: await league.record('goal', league.a1),
    callers: {
      nobody: server.nobody,
      stranger,
      invited,
      removed,
      active,
      owner,
    },
  };
};

const statuses = (nobody, outsider, active, owner) => ({
  nobody,
  stranger: outsider,
  invited: outsider,
  removed: outsider,
  active,
  owner,
});

const everyone = status => statuses(status, status, status, status);
const ANYONE = everyone(200);
const SIGNED_IN = statuses(401, 200, 200, 200);
const MEMBERS = statuses(401, 404, 200, 200);
const OWNER = statuses(401, 404, 403, 200);

const newAccount = () => ({
  email: `${newId()}@example.com`,
  password: 'offside trap',
  displayName: 'Kim',
});

/**
 * Every route, with what each caller must get for a well-formed request: `params` fill the
 * path in order. A route can have several rows. A batch's status is that of its one write.
 */
export const ROUTE_TABLE = [
  ['GET /health', ANYONE],
  ['GET /', ANYONE],
  ['GET /app', ANYONE],
  ['GET /app/*', ANYONE, () => ({ params: ['groups'] })],
  ['GET /*', ANYONE, () => ({ params: ['index.html'] })],
  ['GET /.well-known/apple-app-site-association', ANYONE],
  ['GET /.well-known/assetlinks.json', ANYONE],
  ['GET /m/:shareToken', ANYONE, w => ({ params: [w.match.shareToken] })],
  [
    'GET /m/:shareToken/card.png',
    ANYONE,
    w => ({ params: [w.match.shareToken] }),
  ],
  ['GET /media/:name', ANYONE, w => ({ params: [w.pictureName] })],
  ['GET /invite/:token', ANYONE, w => ({ params: [w.invitation.token] })],

  ['POST /auth/signup', ANYONE, () => ({ body: newAccount() })],
  ['POST /auth/signin', everyone(401), () => ({ body: newAccount() })],
  [
    'POST /auth/apple',
    everyone(422),
    () => ({ body: { identityToken: 'token', nonce: 'nonce' } }),
  ],
  ['POST /auth/reset', ANYONE, () => ({ body: { email: newAccount().email } })],
  ['GET /reset/:token', ANYONE, () => ({ params: [newId()] })],
  [
    'POST /auth/reset/:token',
    everyone(422),
    () => ({ params: [newId()], body: { password: 'offside trap' } }),
  ],
  ['POST /auth/signout', SIGNED_IN],
  // Every caller's address is confirmed, and so stays as it is.
  [
    'POST /me/email',
    statuses(401, 422, 422, 422),
    () => ({ body: { email: newAccount().email } }),
  ],
  ['POST /me/email/confirm', SIGNED_IN, () => ({ body: { code: '123456' } })],
  ['GET /me', SIGNED_IN],
  ['POST /me/tier', SIGNED_IN, () => ({ body: { tier: 'pro' } })],
  ['DELETE /account', SIGNED_IN, () => ({ body: { confirm: 'DELETE' } })],

  [
    'POST /groups/:id/invites',
    OWNER,
    w => ({ params: [w.group.id], body: { email: newAccount().email } }),
  ],
  [
    'DELETE /groups/:id/members/:membershipId',
    OWNER,
    w => ({ params: [w.group.id, w.invitation.membership.id] }),
  ],
  // The link is the secret: the first outsider to use it joins, and members lose nothing by it.
  [
    'POST /invites/accept',
    { ...SIGNED_IN, invited: 404, removed: 404 },
    w => ({ body: { token: w.invitation.token } }),
  ],

  [
    'POST /media',
    statuses(401, 201, 201, 201),
    w => ({ body: pictureForm(w.picture) }),
  ],
  [
    'POST /media',
    statuses(401, 404, 201, 201),
    w => ({
      body: pictureForm(w.picture, {
        groupId: w.group.id,
        athleteIds: w.a1.id,
        showsPhoto: 'true',
      }),
    }),
  ],
  [
    'POST /media',
    statuses(401, 404, 403, 201),
    w => ({
      body: pictureForm(w.picture, { purpose: 'photo', groupId: w.group.id }),
    }),
  ],
  ['DELETE /media/:name', SIGNED_IN, w => ({ params: [w.pictureName] })],

  [
    'GET /sync',
    SIGNED_IN,
    () => ({ query: { since: '2020-01-01T00:00:00Z' } }),
  ],
  [
    'GET /championships/:id/standings',
    MEMBERS,
    w => ({ params: [w.championship.id] }),
  ],
  [
    'GET /championships/:id/suspensions',
    MEMBERS,
    w => ({ params: [w.championship.id] }),
  ],
  [
    'GET /groups/:id/rankings',
    MEMBERS,
    w => ({ params: [w.group.id], query: { category: 'red', year: 2026 } }),
  ],
  [
    'GET /groups/:id/rankings',
    MEMBERS,
    w => ({
      params: [w.group.id],
      query: { category: 'red', championshipId: w.championship.id },
    }),
  ],

  ...[
    ['groups', SIGNED_IN, () => aGroup()],
    ['groups', OWNER, w => edited(w.group, { name: 'Renamed' })],
    ['groups', OWNER, w => edited(w.group, { deleted: true })],
    ['teams', OWNER, w => aTeam(w.group)],
    ['teams', OWNER, w => edited(w.teamA, { archived: true })],
    ['athletes', MEMBERS, w => anAthlete(w.teamA, { number: 9 })],
    ['athletes', OWNER, w => edited(w.a2, { deleted: true })],
    ['championships', OWNER, w => aChampionship([w.teamA, w.teamB])],
    ['adjustments', OWNER, w => anAdjustment(w.championship, w.teamA)],
    ['dayTeams', MEMBERS, w => aDay(w.championship, [[w.a1, w.teamB]])],
    ['matches', MEMBERS, w => aMatch(w.championship, w.teamB, w.teamA)],
    [
      'matches',
      MEMBERS,
      w =>
        edited(w.match, {
          status: 'finished',
          lineUp: [{ athleteId: w.a1.id, teamId: w.teamA.id }],
        }),
    ],
    ['attendance', MEMBERS, w => aMark(w.match, w.a2, false)],
    ['events', MEMBERS, w => anEvent(w.match, 'foul', w.a1, { minute: 4 })],
    ['events', MEMBERS, w => edited(w.goal, { deleted: true })],
  ].flatMap(([kind, expected, record]) => [
    [`POST /${kind}`, expected, w => ({ body: record(w) })],
    [
      'POST /writes',
      expected,
      w => ({ body: { writes: [{ kind, record: record(w) }] } }),
    ],
  ]),
].map(([route, expected, request = () => ({})]) => ({
  route,
  expected,
  request,
}));

/** The method and address of a row's request. `params` are put in as they are. */
export const addressOf = (route, { params = [], query = undefined }) => {
  const [method, pattern] = route.split(' ');
  const unused = [...params];
  const path = pattern.replace(/:\w+|\*/g, () => unused.shift());
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path];
};

/** A browser build of one page. */
export const WEB_DIR = `${__dirname}/../fixtures/web`;

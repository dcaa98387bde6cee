import { expectStored, setupPage } from '../setup/setupPage';
import { createLeague, edited, expect, signIn, test } from '../support';

const CREST = '/media/crest';

const FORMS = {
  teams: ({ group, teamA }) => ({
    record: teamA,
    path: `groups/${group.id}/team?teamId=${teamA.id}`,
    elsewhere: { name: 'Lions', crestUrl: CREST },
    typed: { 'Short name': 'LIO' },
    saved: { shortName: 'LIO' },
  }),
  athletes: ({ group, a1, teamB }) => ({
    record: a1,
    path: `groups/${group.id}/athlete?athleteId=${a1.id}`,
    elsewhere: { teamId: teamB.id },
    typed: { 'Shirt number': 77 },
    saved: { number: 77 },
  }),
  championships: ({ group, championship }) => ({
    record: championship,
    path: `groups/${group.id}/championship?championshipId=${championship.id}`,
    elsewhere: { ptsWin: 2, tiebreak: 'head_to_head' },
    typed: { Name: 'Autumn Cup' },
    saved: { name: 'Autumn Cup' },
  }),
  matches: ({ championship, match }) => ({
    record: match,
    path: `championships/${championship.id}/match?matchId=${match.id}`,
    elsewhere: { kickoff: '2026-06-07T11:00:00-03:00' },
    typed: { Venue: 'North pitch' },
    saved: { venue: 'North pitch' },
  }),
  groups: ({ group }) => ({
    record: group,
    path: `group-editor?groupId=${group.id}`,
    elsewhere: { modality: 'society' },
    typed: { Name: 'Fridays' },
    saved: { name: 'Fridays' },
  }),
};

for (const [kind, formOf] of Object.entries(FORMS)) {
  test(`an open editor of ${kind} undoes nothing that another phone changed meanwhile`, async ({
    page,
    owner,
  }) => {
    const { record, path, elsewhere, typed, saved } = formOf(
      await createLeague(owner),
    );
    const app = setupPage(page);
    await signIn(page, owner);
    await page.goto(`/app/${path}`);
    await expect(app.button('Save')).toBeVisible();
    await owner.save(kind, edited(record, elsewhere));
    await app.fill(typed);
    await app.tap('Save');
    await expectStored(owner, kind, { id: record.id, ...elsewhere, ...saved });
  });
}

import { expect } from '@playwright/test';
import { open, test } from './fixtures';
import { nameOf, within } from './harness/display';

const CONTROLS = ['button', 'tab', 'checkbox', 'radio', 'textbox'];

/** The controls that no scrolling brings into reach. A panel's are the only ones while it is open. */
const outOfReach = phone => {
  const panel = phone.all('dialog').at(-1);
  return CONTROLS.flatMap(role => phone.all(role))
    .filter(view => !panel || within(panel).includes(view))
    .flatMap(view => {
      phone.display.scrollTo(view);
      const obstacle = phone.obstacleTo(view);
      return obstacle ? [`${nameOf(view)} is ${obstacle}`] : [];
    });
};

test('the owner’s screens open, and each of their controls is in reach, with the keyboard up too', async ({
  phone,
  league: { group, championship, athletes, scheduled, finished },
  picture,
}) => {
  const [inGroup, inChampionship, report] = [
    `groups/${group.id}`,
    `championships/${championship.id}`,
    `matches/${scheduled.id}`,
  ];
  // A screen's link, then the buttons or tabs to tap there.
  const places = {
    championships: [inGroup],
    teams: [inGroup, 'Teams'],
    athletes: [inGroup, 'Athletes'],
    'pasting a list': [inGroup, 'Athletes', 'Paste a list'],
    members: [inGroup, 'Members'],
    'group editor': ['group-editor'],
    'team editor': [`${inGroup}/team`],
    'athlete editor': [`${inGroup}/athlete`],
    'championship editor': [`${inGroup}/championship`],
    table: [inChampionship, 'Table'],
    matches: [inChampionship, 'Matches'],
    'adding fixtures': [inChampionship, 'Matches', 'Add fixtures'],
    rankings: [inChampionship, 'Rankings'],
    adjustment: [`${inChampionship}/teams/${scheduled.homeTeamId}/adjustment`],
    'teams of the day': [`${inChampionship}/teams`],
    'match editor': [`${inChampionship}/match`],
    'entering a result': [`${report}/result`],
    attendance: [report, 'Attendance'],
    'live table': [report, 'Table'],
    'match options': [report, 'Match options'],
    awarding: [report, 'Match options', 'Award match'],
    'match length': [report, /^Match length/],
    'line-ups': [report, 'Goal', 'Add athlete'],
    'editing a finished report': [`matches/${finished.id}`, 'Edit'],
    profile: [`athletes/${athletes[0].id}`],
    subscription: ['subscription'],
    settings: ['settings'],
  };
  const inspect = name => {
    picture(name);
    expect.soft(outOfReach(phone), name).toEqual([]);
    phone.display.scrolled.clear();
  };

  for (const [name, [path, ...taps]] of Object.entries(places)) {
    await open(phone, 'groups');
    await open(phone, path);
    expect(phone.names('heading'), name).not.toContain('Groups');
    for (const tap of taps) {
      await phone.tap(tap, phone.all('tab', tap).length ? 'tab' : 'button');
    }
    inspect(name);
    const field = phone.names('textbox').at(-1);
    if (field && !phone.keyboard.input) {
      await phone.focus(field);
      inspect(`${name} with the keyboard`);
    }
  }
});

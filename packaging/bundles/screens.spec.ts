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

test('every screen opens, and each of its controls is in reach, with the keyboard up too', async ({
  phone,
  league: { group, championship, athletes, scheduled, finished },
  picture,
}) => {
  const [inGroup, inChampionship, report] = [
    `groups/${group.id}`,
    `championships/${championship.id}`,
    `matches/${scheduled.id}`,
  ];
  // A screen's link, then the buttons to tap there.
  const places = {
    group: [inGroup],
    'group editor': ['group-editor'],
    'team editor': [`${inGroup}/team`],
    'athlete editor': [`${inGroup}/athlete`],
    'championship editor': [`${inGroup}/championship`],
    championship: [inChampionship],
    'match editor': [`${inChampionship}/match`],
    profile: [`athletes/${athletes[0].id}`],
    report: [report],
    'match options': [report, 'Match options'],
    'match length': [report, /^Match length/],
    'line-ups': [report, 'Goal', 'Add athlete'],
    'finished report': [`matches/${finished.id}`],
    'editing a finished report': [`matches/${finished.id}`, 'Edit'],
    subscription: ['subscription'],
    settings: ['settings'],
  };
  const inspect = async name => {
    picture(name);
    expect.soft(outOfReach(phone), name).toEqual([]);
  };

  for (const [name, [path, ...buttons]] of Object.entries(places)) {
    await open(phone, 'groups');
    await open(phone, path);
    expect(phone.names('heading'), name).not.toContain('Groups');
    for (const button of buttons) {
      await phone.tap(button);
    }
    await inspect(name);
    const [field] = phone.names('textbox');
    if (field && !phone.keyboard.input) {
      await phone.focus(field);
      await inspect(`${name} with the keyboard`);
    }
    for (const tab of phone.all('dialog').length ? [] : phone.names('tab')) {
      await phone.tap(tab, 'tab');
      await inspect(`${name} ${tab}`);
    }
  }
});

import { expect } from '@playwright/test';
import { open, test } from './fixtures';

const ATHLETE_KEY = /^\d+ /;

test('while a minute is typed, athletes stay in reach and the pad stays where it is', async ({
  phone,
  league: { scheduled },
  picture,
}) => {
  const padFrame = () => phone.display.frameOf(phone.find('button', 'Foul'));
  await open(phone, `matches/${scheduled.id}`);
  await phone.tap('Goal');
  const before = padFrame();
  await phone.type('Minute', '12');
  picture('typing a minute');
  expect
    .soft(phone.inView('button', ATHLETE_KEY).length)
    .toBeGreaterThanOrEqual(12);
  expect(padFrame()).toEqual(before);
});

test('a screen that opens while the keyboard is up has Save above it', async ({
  phone,
  league: { group },
  picture,
}) => {
  await open(phone, `groups/${group.id}/team`);
  await phone.type('Name', 'Rovers');
  await phone.tap('Save and add athletes');
  picture('new athlete');
  expect(phone.keyboard.height).toBeGreaterThan(0);
  expect(phone.inView('button', 'Save')).toHaveLength(1);
});

test('a squad goes in by name, Enter, number, Enter, and every number pad has that key', async ({
  phone,
  league: { owner, group },
}) => {
  await open(phone, `groups/${group.id}/athlete`);
  await phone.type('Name', 'Marta Vieira');
  await phone.enter();
  expect(phone.keyboard.input).toBe(phone.find('textbox', 'Shirt number'));
  await phone.type('Shirt number', '10');
  await phone.enter();
  expect(phone.keyboard.input).toBe(phone.find('textbox', 'Name'));
  expect((await owner.pull()).athletes).toContainEqual(
    expect.objectContaining({ name: 'Marta Vieira', number: 10 }),
  );
  await phone.type('Birth year', '1986');
  expect(phone.keyboard.hasEnterKey).toBe(true);
});

test('an account is deleted without closing the keyboard', async ({
  phone,
  picture,
}) => {
  await open(phone, 'settings');
  await phone.tap('Delete account');
  picture('deletion');
  await phone.type('Type DELETE to confirm', 'DELETE');
  picture('typing DELETE');
  expect(phone.inView('button', /^(Cancel|Delete)$/)).toHaveLength(2);
  await phone.tap('Delete');
  expect(phone.names('button')).toContain('Sign in');
});

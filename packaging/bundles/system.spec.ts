import { expect } from '@playwright/test';
import { open, test } from './fixtures';
import { typeset } from './harness/text';
import { serverAddress } from './release/app.json';

const spokenBy = phone => [
  ...phone.asked('announceForAccessibility'),
  ...phone.asked('announceForAccessibilityWithOptions'),
];

test("a field's error and a refusal are each spoken once", async ({
  newPhone: phone,
}) => {
  await phone.type('E-mail', 'nobody@example.com');
  await phone.tap('Sign in');
  const fieldErrors = phone.names('alert');
  await phone.type('Password', 'not the password');
  await phone.tap('Sign in');
  const shown = [...fieldErrors, ...phone.names('alert')];
  expect(shown).toHaveLength(2);
  expect(spokenBy(phone)).toEqual(shown);
});

test('going offline is spoken once, however many screens and changes follow', async ({
  phone,
  league: { scheduled },
}) => {
  await open(phone, `matches/${scheduled.id}`);
  await phone.setOnline(false);
  await phone.tap('Foul');
  await phone.tap(/^9 /);
  await open(phone, 'settings');
  expect(spokenBy(phone).filter(text => /^Offline/.test(text))).toHaveLength(1);
});

test("an event is felt as a tap, not as an iPhone's whole buzz", async ({
  phone,
  league: { scheduled },
}) => {
  await open(phone, `matches/${scheduled.id}`);
  await phone.tap('Foul');
  await phone.tap(/^9 /);
  const felt = [...phone.asked('vibrate'), ...phone.asked('trigger')];
  expect(felt).toEqual([phone.model.platform === 'ios' ? 'impactHeavy' : 30]);
});

test('text is no taller than its lines', async ({ newPhone: phone }) => {
  const { node, box } = phone.find('text', 'Forgot password?');
  const { lineHeight } = typeset(node, box.width, phone.model);
  expect(box.height).toBeLessThan(lineHeight + 1);
});

test('a link that starts the app opens its match, and Back leads to Groups', async ({
  phone,
  league: { finished },
  picture,
}) => {
  await phone.launch(`${serverAddress}/m/${finished.shareToken}`);
  picture('match link');
  expect(phone.names('text')).toContain('Read-only');
  await phone.back();
  expect(phone.names('heading')).toContain('Groups');
});

test('Back leaves the screen in front before it closes a panel behind it', async ({
  phone,
  league: { scheduled, finished },
}) => {
  test.skip(phone.model.platform === 'ios', 'An iPhone has no Back key.');
  await open(phone, `matches/${scheduled.id}`);
  await phone.tap('Goal');
  await open(phone, `m/${finished.shareToken}`);
  await phone.back();
  expect(phone.names('dialog')).toEqual(['Who scored?']);
  await phone.back();
  expect(phone.names('dialog')).toEqual([]);
  expect(phone.asked('invokeDefaultBackPressHandler')).toEqual([]);
});

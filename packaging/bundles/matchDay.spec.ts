import { existsSync } from 'node:fs';
import { expect } from '@playwright/test';
import { open, test } from './fixtures';
import { serverAddress } from './release/app.json';

test('a match is recorded, corrected, kept offline through a restart, synced and shared', async ({
  phone,
  league: { owner, athletes, scheduled: match },
  picture,
}) => {
  const shirt = (teamId, number) =>
    athletes.find(each => each.teamId === teamId && each.number === number);
  const keyOf = ({ number, name }) => new RegExp(`^${number} ${name}`);
  const scorer = shirt(match.homeTeamId, 9);
  const assister = shirt(match.homeTeamId, 10);
  const mistaken = shirt(match.awayTeamId, 4);
  const booked = shirt(match.awayTeamId, 11);
  const score = () => phone.names('heading').join();
  const onServer = async () =>
    (await owner.pull()).events
      .filter(event => event.matchId === match.id)
      .map(event => `${event.type} ${event.athleteId} ${event.minute}`)
      .sort();
  const recordedOnline = [
    `assist ${assister.id} 12`,
    `goal ${scorer.id} 12`,
    `yellow ${booked.id} 20`,
  ];

  await test.step('record', async () => {
    picture('groups');
    await open(phone, `matches/${match.id}`);
    picture('before kick-off');
    await phone.tap('Kick off');
    await phone.tap('Goal');
    picture('picker');
    await phone.type('Minute', '12');
    await phone.tap(keyOf(scorer));
    picture('assist offer');
    await phone.tap(keyOf(assister));
    expect(score()).toMatch(/ 1, .* 0/);
  });

  await test.step('correct', async () => {
    await phone.tap('Yellow card');
    await phone.tap(keyOf(mistaken));
    await phone.tap(new RegExp(`^(?!Undo).*Yellow card.*${mistaken.name}`));
    await phone.type('Minute', '20');
    picture('correction');
    await phone.tap(/Change athlete/);
    await phone.tap(keyOf(booked));
    expect(await onServer()).toEqual(recordedOnline);
  });

  await test.step('go offline and restart', async () => {
    await phone.setOnline(false);
    await phone.tap('Goal');
    await phone.type('Minute', '45+2');
    await phone.tap(keyOf(booked));
    await phone.tap('No assist');
    await phone.launch();
    await open(phone, `matches/${match.id}`);
    picture('offline after a restart');
    expect(phone.names('status')).toEqual(['Offline – 1 change pending']);
    expect(score()).toMatch(/ 1, .* 1/);
    expect(await onServer()).toEqual(recordedOnline);
  });

  await test.step('sync and finish', async () => {
    await phone.setOnline(true);
    expect(phone.names('status')).toEqual([]);
    expect(await onServer()).toEqual(
      [...recordedOnline, `goal ${booked.id} 45`].sort(),
    );
    await phone.tap('Finish match');
    picture('finishing');
    await phone.tap('Confirm result');
    picture('finished');
    expect((await owner.pull()).matches).toContainEqual(
      expect.objectContaining({
        id: match.id,
        status: 'finished',
        homeGoals: 1,
        awayGoals: 1,
      }),
    );
  });

  await test.step('share', async () => {
    await phone.tap('Share result card');
    picture('share preview');
    await phone.tap('Share');
    const [{ url, urls = [url], message }] = phone.asked('open');
    expect(message).toBe(`${serverAddress}/m/${match.shareToken}`);
    expect(existsSync(new URL(urls[0]))).toBe(true);
  });
});

import { test } from '../editor/fixtures';
import { expect, expectAccessible, signIn } from '../support';

const heading = (page, name) => page.getByRole('heading', { name });

const untilSaved = page =>
  page.waitForFunction(() =>
    Object.keys(localStorage).every(key => !key.includes('.unsaved.')),
  );

/** Runs `fault` in every page that loads, until the function that this gives is called. */
const breakStorage = async (page, fault: () => void) => {
  await page.addInitScript(`if (window.name !== 'mended') (${fault})()`);
  return () => page.evaluate("window.name = 'mended'");
};

test('with localStorage blocked the page says so, and works once it is allowed', async ({
  page,
}) => {
  const mend = await breakStorage(page, () =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await page.goto('/');
  await expect(heading(page, 'This browser cannot save')).toBeVisible();
  await expectAccessible(page);

  await mend();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});

test('a sign-in that localStorage has no room for is not shown as kept', async ({
  page,
  owner,
}) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(heading(page, 'This browser cannot save')).toBeVisible();
});

const INDEXED_DB_FAULTS = {
  'is missing': () => delete (window as any).indexedDB,
  'is forbidden': () => {
    indexedDB.open = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
  },
  'fails to open anything': () => {
    indexedDB.open = () => {
      const request: any = {};
      setTimeout(() => request.onerror(new Event('error')));
      return request;
    };
  },
  'opens, but fails one read': () => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      const request: any = {};
      setTimeout(() => request.onerror(new Event('error')));
      return request;
    };
  },
};

for (const [what, fault] of Object.entries(INDEXED_DB_FAULTS)) {
  test(`where IndexedDB ${what}, nothing can be recorded and nothing is lost`, async ({
    page,
    report,
  }) => {
    await page.route('**/writes', route => route.abort());
    await report.record('goal', 'Nando');
    await report.record('goal', 'Tico');
    await untilSaved(page);

    const mend = await breakStorage(page, fault);
    await page.reload();
    await expect(heading(page, 'Your data cannot be opened')).toBeVisible();
    await expect(report.pad).toHaveCount(0);
    await expectAccessible(page);

    await mend();
    await page.reload();
    await expect(report.score).toHaveText('2–0');
  });
}

test('a database that failed to open once opens with Try again', async ({
  page,
  report,
}) => {
  await report.record('goal', 'Nando');
  await breakStorage(page, INDEXED_DB_FAULTS['opens, but fails one read']);
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(report.score).toHaveText('1–0');
});

test('a browser that has filled up still sends the goals that it had saved', async ({
  page,
  context,
  owner,
  report,
}) => {
  await context.setOffline(true);
  await report.record('goal', 'Nando');
  await untilSaved(page);
  await page.evaluate('delete IDBObjectStore.prototype.put');
  await context.setOffline(false);
  await expect(
    page.getByRole('status').getByText(/^Cannot save on this phone/),
  ).toBeVisible();
  await expect(report.score).toHaveText('1–0');
  expect((await owner.pull()).events).toHaveLength(1);
});

test('the browser is asked to keep the data of whoever signs in', async ({
  page,
  owner,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => ((window as any).wasAsked = true);
  });
  await signIn(page, owner);
  expect(await page.evaluate('window.wasAsked')).toBe(true);
});

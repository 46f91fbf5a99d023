import { expect, test } from 'vitest';
import { createSettings, signIn, startInstance } from './support.ts';

async function startAndSignIn(email) {
  const { settings, inbox } = await createSettings();
  const instance = await startInstance(settings);
  const token = await signIn(instance, inbox, email);
  const getAccount = async () => (await instance.get('/account', token)).json();
  return { instance, token, getAccount };
}

test('the editor test login is a player, whose token cannot use an admin route', async () => {
  const { instance, token } = await startAndSignIn('editor@dexday.test');

  expect((await instance.get('/admin/export', token)).status).toBe(403);
});

test('the subscriber test login has no subscription', async () => {
  const { getAccount } = await startAndSignIn('plus@dexday.test');

  expect(await getAccount()).toMatchObject({ plusExpiresAt: null });
});

test("the fake store's token buys nothing", async () => {
  const { instance, token, getAccount } = await startAndSignIn('player@example.com');
  const fakeToken = `${crypto.randomUUID()}.${Date.now() + 86_400_000}.`;

  for (const store of ['apple', 'google']) {
    const response = await instance.post('/purchases', { store, token: fakeToken }, token);
    expect(await response.json()).toMatchObject({ code: 'unavailable' });
  }
  expect(await getAccount()).toMatchObject({ plusExpiresAt: null });
});

test('serves no sample content and no development artwork', async () => {
  const instance = await startInstance((await createSettings()).settings);

  for (const path of ['/events', '/bosses', '/guides']) {
    expect(await (await instance.get(path)).json(), path).toEqual([]);
  }
  expect((await instance.get('/artwork/pikachu/normal')).status).toBe(404);
});

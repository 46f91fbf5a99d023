import { expect, test } from './support/fixtures';
import { completeSignIn, readSignInCode, requestSignInCode } from './support/signIn';

const EMAIL = 'trainer@example.com';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function launchSignedIn(phone, server) {
  const user = await server.call('createUser', {});
  await phone.launch('/settings', { token: user.token });
  await phone.page.getByText(user.email).waitFor();
  return user;
}

async function signOutOffline(phone, server) {
  const { page } = phone;
  await launchSignedIn(phone, server);
  await phone.setState({ isOnline: false });
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: /keep/i }).click();
  await page.getByText('Signed out').waitFor();
}

test('a player signs in with the emailed code and stays signed in after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch('/settings');
  await getButton(page, /^Sign in/).click();
  await completeSignIn(phone, server, EMAIL);

  await phone.launch('/settings');

  await expect(page.getByText(EMAIL)).toBeVisible();
});

test('Paste takes the code from a copied message', async ({ page, phone, server }) => {
  await phone.launch('/sign-in');
  await requestSignInCode(phone, EMAIL);
  await phone.setState({ clipboardText: `10 minutes: ${await readSignInCode(server, EMAIL)}` });

  await getButton(page, 'Paste code').click();

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('an offline sign-out revokes the token when the connection returns', async ({
  phone,
  server,
}) => {
  await signOutOffline(phone, server);

  await phone.setState({ isOnline: true });

  await expect.poll(() => server.call('query', 'SELECT FROM sessions')).toEqual([]);
});

test('an offline sign-out revokes the token after a restart', async ({ phone, server }) => {
  await signOutOffline(phone, server);

  await phone.launch('/events', { isOnline: true });

  await expect.poll(() => server.call('query', 'SELECT FROM sessions')).toEqual([]);
});

test('the notice about a revoked token leads to sign-in', async ({ page, phone }) => {
  await phone.launch('/events', { token: 'revoked' });

  await page.getByRole('alert').getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('Settings deletes the account after a confirmation', async ({ page, phone, server }) => {
  await launchSignedIn(phone, server);

  for (const name of ['Delete account', 'Delete my account', 'Delete for good']) {
    await getButton(page, name).click();
  }

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await server.call('query', 'SELECT FROM users')).toEqual([]);
  expect((await phone.getState()).token).toBeNull();
});

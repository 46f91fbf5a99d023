import { expect, test } from './support/fixtures';
import { askQuestion, openAssistant, setQuestionCount } from './support/assistant';

test('an answer lists counters and cites a boss that opens', async ({ page, phone, server }) => {
  await openAssistant(phone, await server.call('createUser', {}));

  await askQuestion(page, 'What beats Rayquaza?');

  await expect(page.getByText(/Rayquaza takes 2.56× damage/)).toBeVisible();
  await expect(page.getByRole('button', { name: /White Kyurem/ })).toBeVisible();
  await page.getByRole('button', { name: 'Rayquaza raid', exact: true }).click();
  await expect(page).toHaveURL(/sample-rayquaza/);
});

test('a follow-up keeps the creature, and a cited move opens its data', async ({
  page,
  phone,
  server,
}) => {
  await openAssistant(phone, await server.call('createUser', {}));
  await askQuestion(page, 'What is Metagross weak to?');

  await askQuestion(page, 'and its best moves?');
  await page.getByRole('button', { name: 'Meteor Mash', exact: true }).click();

  await expect(page.getByText('Charged attack, in raids')).toBeVisible();
});

test('an unsure answer suggests a question that gets an answer', async ({
  page,
  phone,
  server,
}) => {
  await openAssistant(phone, await server.call('createUser', {}));

  await askQuestion(page, 'How tall is Snorlax?');

  await expect(page.getByText(/I’m not sure/)).toBeVisible();
  await page.getByRole('button', { name: 'What beats Snorlax?' }).click();
  await expect(page.getByText(/Use Fighting attacks/)).toBeVisible();
});

test('the last question of the day replaces the input with the reset time', async ({
  page,
  phone,
  server,
}) => {
  const user = await server.call('createUser', {});
  await setQuestionCount(server, user, 19);
  await openAssistant(phone, user, { locale: { timeZone: 'America/New_York' } });
  await expect(page.getByText('1 left', { exact: true })).toBeVisible();

  await askQuestion(page, 'Any promo codes?');

  await expect(page.getByText('You’ve used today’s 20 questions')).toBeVisible();
  await expect(page.getByText(/Resets Sat at 7:00\sPM/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('retrying a question whose reply was lost counts it once', async ({ page, phone, server }) => {
  await openAssistant(phone, await server.call('createUser', {}));
  await page.route(
    `${server.url}/assistant`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await askQuestion(page, 'Any promo codes?');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(/Active promo codes/)).toBeVisible();
  await expect(page.getByText('19 left')).toBeVisible();
});

test('offline, the history shows with "Needs connection"', async ({ page, phone, server }) => {
  const user = await server.call('createUser', {});
  await openAssistant(phone, user);
  await askQuestion(page, 'Any promo codes?');
  await page.getByText(/Active promo codes/).waitFor();

  await openAssistant(phone, user, { isOnline: false });

  await expect(page.getByText(/Active promo codes/)).toBeVisible();
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('another account on the same phone has its own history', async ({ page, phone, server }) => {
  await openAssistant(phone, await server.call('createUser', {}));
  await askQuestion(page, 'Any promo codes?');
  await page.getByText(/Active promo codes/).waitFor();

  await openAssistant(phone, await server.call('createUser', {}));

  await expect(page.getByText('What do you want to know?')).toBeVisible();
});

test('clearing the history asks first, then empties the chat', async ({ page, phone, server }) => {
  await openAssistant(phone, await server.call('createUser', {}));
  await askQuestion(page, 'Any promo codes?');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(page.getByText('What do you want to know?')).toBeVisible();
});

test('a signed-out player is asked to sign in', async ({ page, phone }) => {
  await phone.launch('/assistant');

  await expect(page.getByText('Sign in to ask the assistant')).toBeVisible();
});

test('the question of the route is asked once', async ({ page, phone, server }) => {
  const { token } = await server.call('createUser', {});

  await phone.launch('/assistant?question=promo%20codes', { token });

  await expect(page.getByText(/Active promo codes/)).toHaveCount(1);
  await expect(page.getByText('19 left')).toBeVisible();
});

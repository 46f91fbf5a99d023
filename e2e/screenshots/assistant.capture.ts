import { askQuestion, openAssistant, setQuestionCount } from '../support/assistant';
import { defineCapture } from '../support/capture';

defineCapture('assistant', async ({ page, phone, server, capture, t }) => {
  const getButton = name => page.getByRole('button', { name, exact: true }).last();
  async function captureAnswer(question, name) {
    const response = page.waitForResponse(`${server.url}/assistant`);
    await askQuestion(page, question, t('assistant:send'));
    const reply = await (await response).json();
    await capture(`assistant-${name}`);
    return reply;
  }
  async function captureSheet(label, name) {
    await getButton(label).click();
    await capture(`assistant-${name}`);
    await getButton(t('close')).click();
  }

  await phone.launch('/assistant');
  await page.getByText(t('assistant:signIn.title')).waitFor();
  await capture('assistant-signed-out');

  const user = await server.call('createUser', {});
  await openAssistant(phone, user);
  await getButton(t('assistant:remaining', { count: 20 })).waitFor();
  await capture('assistant-empty');

  await captureAnswer(t('assistant:examples.boss'), 'counters');
  await captureAnswer(t('assistant:examples.event'), 'events');
  const { sources } = await captureAnswer(t('assistant:examples.move'), 'moveset');
  await captureSheet(sources[0].label, 'species-sheet');
  await captureSheet(sources[2].label, 'move-sheet');
  await captureAnswer('Gmax Snorlax counters', 'max-counters');
  await captureAnswer('Cliff counters', 'villain');
  await captureAnswer('Mega Charizard counters', 'choices');
  await captureAnswer('How tall is Snorlax?', 'unsure');
  await captureSheet(t('assistant:remaining', { count: 13 }), 'quota-sheet');
  await captureSheet(t('assistant:clear.action'), 'clear-sheet');

  await page.route(`${server.url}/assistant`, () => {});
  await askQuestion(page, t('assistant:examples.egg'), t('assistant:send'));
  await capture('assistant-pending');
  await openAssistant(phone, user, { isOnline: false });
  await page.getByText(t('assistant:offline')).waitFor();
  await capture('assistant-failed-offline');

  await setQuestionCount(server, user, 20);
  await phone.setState({ isOnline: true });
  await page.getByText(t('assistant:quota.usedUp', { limit: 20 })).waitFor();
  await capture('assistant-limit');
});

import { START_TIME } from './phone';

export function openAssistant(phone, { token }, options = {}) {
  return phone.launch('/assistant', { token, ...options });
}

export async function askQuestion(page, question, sendLabel = 'Send') {
  await page.getByRole('textbox').fill(question);
  await page.getByRole('button', { name: sendLabel, exact: true }).click();
}

/** Sets how many questions `user` has asked today. */
export function setQuestionCount(server, user, count) {
  return server.call(
    'query',
    `INSERT INTO assistant_usage VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET question_count = excluded.question_count`,
    [user.id, START_TIME.slice(0, 10), count],
  );
}

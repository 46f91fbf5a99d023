import { defineCapture } from '../support/capture';
import { readSignInCode } from '../support/signIn';

const EMAIL = 'moss.walker@example.com';

defineCapture('sign-in', async ({ page, phone, server, capture, t }) => {
  const pressButton = key =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();
  await phone.launch('/sign-in');
  await page.getByRole('textbox').waitFor();
  await capture('sign-in-email');

  await page.getByRole('textbox').fill('moss.walker');
  await pressButton('account:email.send');
  await capture('sign-in-invalid-email');

  await page.getByRole('textbox').fill(EMAIL);
  await phone.setState({ isOnline: false });
  await pressButton('account:email.send');
  await capture('sign-in-offline');

  await phone.setState({ isOnline: true });
  await pressButton('account:email.send');
  const codeField = page.getByRole('textbox', { name: t('account:code.label') });
  await codeField.fill('481');
  await capture('sign-in-code');

  const code = await readSignInCode(server, EMAIL);
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await page.getByText(t('account:code.problems.rejected')).waitFor();
  await capture('sign-in-wrong-code');

  await codeField.fill(code);
  await page.getByText(EMAIL, { exact: true }).waitFor();
  await capture('account-signed-in');

  await pressButton('account:deletion.title');
  await capture('account-delete');

  await pressButton('account:deletion.action');
  await capture('account-delete-confirm');

  await phone.launch('/sign-in');
  await page.getByText(EMAIL, { exact: true }).last().waitFor();
  await capture('sign-in-already-signed-in');

  await phone.launch('/settings', { token: 'revoked' });
  await page.getByText(t('account:expired')).first().waitFor();
  await capture('account-session-ended');
});

import type { RemoteServer } from '../../dev/remoteServer';

/** Returns the sign-in code of the newest message to `email` in the server's SMTP inbox. */
export async function readSignInCode({ inboxUrl }: RemoteServer, email: string): Promise<string> {
  const messages = await (await fetch(`${inboxUrl}/messages`)).json();
  return messages.find(({ to }) => to === email).text.match(/\d{6}/)[0];
}

/** Fills in the first step of the open sign-in screen and waits for the second. */
export async function requestSignInCode({ page }, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
}

/** Completes the open sign-in screen with the emailed code. */
export async function completeSignIn(phone, server: RemoteServer, email: string): Promise<void> {
  await requestSignInCode(phone, email);
  const codeField = phone.page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(await readSignInCode(server, email));
  await codeField.waitFor({ state: 'detached' });
}

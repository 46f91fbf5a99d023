import type { Language } from '../../../domain/src/index.ts';
import type { MailContent } from '../mail/mailer.ts';

type MailTemplate = (code: string, lifetimeMinutes: number) => MailContent;

const TEMPLATES: Record<Language, MailTemplate> = {
  en: (code, minutes) => ({
    subject: `${code} is your Dexday code`,
    text: `Your Dexday sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. If you didn’t ask for it, you can ignore this email.`,
  }),
  es: (code, minutes) => ({
    subject: `${code} es tu código de Dexday`,
    text: `Tu código para iniciar sesión en Dexday es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, puedes ignorar este correo.`,
  }),
  'pt-BR': (code, minutes) => ({
    subject: `${code} é o seu código do Dexday`,
    text: `Seu código para entrar no Dexday é ${code}\n\nEle vale uma única vez, por ${minutes} minutos. Se você não o pediu, pode ignorar este e-mail.`,
  }),
  ja: (code, minutes) => ({
    subject: `Dexdayの確認コード: ${code}`,
    text: `Dexdayにログインするための確認コード: ${code}\n\nこのコードは${minutes}分間、1回のみ有効です。心当たりがない場合は、このメールを無視してください。`,
  }),
};

export function buildSignInMail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  return TEMPLATES[language](code, lifetimeMinutes);
}

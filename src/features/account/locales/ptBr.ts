import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Conta',
  prompt: 'Entre para continuar',
  benefits: 'Sincronize sua coleção, entre em salas de reide e pergunte ao assistente.',
  signedIn: 'Você entrou como {{email}}',
  signedInTitle: 'Conta conectada',
  expired: 'Sua sessão terminou. Sua coleção continua neste celular.',
  email: {
    title: 'Qual é o seu e-mail?',
    label: 'E-mail',
    hint: 'Enviaremos um código, sem senha. Se for sua primeira vez, sua conta será criada.',
    invalid: 'Digite um e-mail como nome@example.com',
    send: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    message: 'Enviamos um código para {{email}}. Se não encontrar, veja no spam.',
    label: 'Código de 6 dígitos',
    verify: 'Continuar',
    paste: 'Colar código',
    resend: 'Enviar outro código',
    resendIn: 'Outro código em {{seconds}} s',
    resent: 'Novo código enviado',
    changeEmail: 'Usar outro e-mail',
    problems: {
      incomplete: 'Digite os 6 dígitos.',
      rejected: 'O código está errado ou expirou. Confira o e-mail mais recente ou peça outro.',
      notInClipboard: 'Primeiro copie o código do e-mail.',
    },
  },
  errors: {
    offline: 'Não foi possível acessar o Dexday. Confira sua conexão e tente de novo.',
    rateLimited: 'Muitas tentativas. Tente de novo em {{duration}}.',
    mailFailed: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
    unknown: 'Algo deu errado. Tente de novo.',
  },
  signOut: {
    title: 'Sair',
    question: 'Sair da conta?',
    done: 'Você saiu da conta',
  },
  deletion: {
    title: 'Excluir conta',
    heading: 'O que acontece',
    server: {
      title: 'Os dados da sua conta são apagados',
      detail:
        'Seu e-mail, coleção sincronizada, capturas de tela e salas de reide. Todos os seus aparelhos são desconectados.',
    },
    phone: {
      title: 'Este celular mantém a coleção',
      detail: 'Você pode continuar usando o Dexday sem conta.',
    },
    subscription: {
      title: 'A assinatura não é cancelada',
      detail: 'Cancele o Dexday Plus na sua conta da loja ou restaure-o depois em uma conta nova.',
    },
    action: 'Excluir minha conta',
    question: 'Excluir sua conta?',
    warning: 'Não é possível desfazer.',
    confirm: 'Excluir de vez',
    done: 'Sua conta foi excluída',
  },
};

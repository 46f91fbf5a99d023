import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Dexday Plus',
  tagline: 'Menos espera, equipes melhores',
  benefits: {
    priority: {
      title: 'Prioridade nas filas de reide',
      detail: 'Vá para o começo da fila',
    },
    counters: {
      title: 'Todos os counters',
      detail: 'Listas completas para cada chefe',
    },
    villains: {
      title: 'Equipes contra vilões',
      detail: 'Saiba quem levar',
    },
    themes: {
      title: 'Temas premium',
      detail: 'Incluindo o Retrô',
    },
    widgets: {
      title: 'Widgets da tela inicial',
      detail: 'Seus próximos eventos num relance',
    },
  },
  plans: {
    title: 'Plano',
    yearly: 'Anual',
    monthly: 'Mensal',
    saving: 'Economize {{percent}}%',
  },
  renewal: {
    yearly: '{{price}} por ano. Renova até você cancelar na sua conta da loja.',
    monthly: '{{price}} por mês. Renova até você cancelar na sua conta da loja.',
  },
  terms: 'Termos',
  privacy: 'Privacidade',
  subscribe: 'Assinar',
  signInToSubscribe: 'Entre para assinar',
  restore: 'Restaurar',
  restorePurchases: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  section: 'Assinatura',
  active: 'Ativa',
  activeUntil: 'Ativa até {{date}}',
  endedOn: 'Terminou em {{date}}',
  youHavePlus: 'Você tem o Dexday Plus',
  subscribeAgain: 'Assine de novo para ter tudo de volta.',
  outcomes: {
    purchased: 'Boas-vindas ao Dexday Plus. Está tudo liberado.',
    restored: 'Sua assinatura foi restaurada.',
    pending: 'Aguardando aprovação ou pagamento. O Plus será liberado quando a loja confirmar.',
    cancelled: 'Cancelado. Nada foi cobrado.',
    failed: 'A loja não conseguiu concluir. Tente de novo.',
    nothingToRestore: 'Esta conta da loja não tem assinatura para restaurar.',
    expired: 'Essa assinatura terminou.',
    inUse: 'Essa assinatura pertence a outra conta do Dexday. Entre com ela para usá-la.',
    rejected: 'Não conseguimos verificar essa compra com a loja.',
    unconfirmed:
      'Sua compra está segura, mas ainda não conseguimos confirmá-la. Tentaremos de novo quando houver conexão.',
    storeUnavailable: 'A loja não está disponível agora.',
  },
};

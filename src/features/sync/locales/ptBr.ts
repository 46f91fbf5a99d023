import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Backup e sincronização',
  buttonLabel: 'Sincronização: {{status}}',
  syncNow: 'Sincronizar agora',
  status: {
    signedOut: {
      title: 'Só neste celular',
      message: 'Entre para fazer backup da sua coleção e vê-la nos seus outros aparelhos.',
    },
    syncing: {
      title: 'Sincronizando',
      message: 'Enquanto isso, você pode continuar usando o Dexday.',
    },
    synced: {
      title: 'Em dia',
      message: 'Sua coleção está salva na sua conta.',
    },
    unreachable: {
      title: 'Precisa de conexão',
      message:
        'Suas alterações estão salvas neste celular e serão sincronizadas quando a conexão voltar.',
    },
    otherOwner: {
      title: 'Em pausa',
      message: 'Esta coleção veio de outra conta.',
    },
    refused: {
      title: 'Backup incompleto',
      message: 'Alguns itens estão só neste celular. O restante está na sua conta.',
    },
    failed: {
      title: 'Não foi possível sincronizar',
      message: 'O Dexday vai tentar de novo. Se continuar, veja se o celular tem espaço livre.',
    },
  },
  pending_one: '{{count, number}} alteração pendente',
  pending_other: '{{count, number}} alterações pendentes',
  rejected_one:
    '{{count, number}} criatura não foi aceita. Ela pode ter um valor inválido, ou sua conta pode estar cheia.',
  rejected_other:
    '{{count, number}} criaturas não foram aceitas. Elas podem ter valores inválidos, ou sua conta pode estar cheia.',
  refusedScreenshots_one:
    '{{count, number}} captura não foi enviada. Ela pode ser grande demais ou ilegível, ou sua conta pode estar cheia.',
  refusedScreenshots_other:
    '{{count, number}} capturas não foram enviadas. Elas podem ser grandes demais ou ilegíveis, ou sua conta pode estar cheia.',
  changeFailed: 'Não foi possível salvar. Libere espaço e tente de novo.',
  owner: {
    title: 'Adicionar a esta conta?',
    message_one:
      'Este celular tem {{count, number}} criatura de outra conta. Ela só vai para {{email}} se você adicionar.',
    message_other:
      'Este celular tem {{count, number}} criaturas de outra conta. Elas só vão para {{email}} se você adicionar.',
    warning: 'Ao remover, você perde o que não estiver salvo na outra conta.',
    transfer: 'Adicionar a esta conta',
    remove: 'Remover deste celular',
    postpone: 'Agora não',
  },
  signOut: {
    message:
      'Manter sua coleção neste celular ou remover? O que já está salvo na sua conta continua lá.',
    unsynced_one: '{{count, number}} alteração não sincronizada',
    unsynced_other: '{{count, number}} alterações não sincronizadas',
    unsyncedDetail: 'Se remover a coleção, você perde o que não foi sincronizado.',
    keep: 'Manter e sair',
    remove: 'Remover e sair',
    removalFailed: 'Você saiu, mas a coleção continua neste celular.',
  },
  corrupt: {
    message_one: 'Não foi possível ler {{count, number}} criatura salva',
    message_other: 'Não foi possível ler {{count, number}} criaturas salvas',
    detail:
      'O restante está seguro, e a sincronização recupera o que tem backup. Toque para fechar.',
  },
};

import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Widgets',
  summary: 'Seus próximos eventos à vista',
  plusBadge: 'Plus',
  plusOnly: 'Os widgets vêm com o Dexday Plus',
  benefit:
    'Veja o que vem aí na sua tela inicial. Eles avançam sozinhos quando os eventos começam e terminam.',
  unlock: 'Desbloquear com o Plus',
  instructions: 'Toque e segure a tela inicial, abra a lista de widgets e escolha o Dexday.',
  add: 'Adicionar à tela inicial',
  small: {
    title: 'Próximo evento',
    size: 'Pequeno',
  },
  medium: {
    title: 'Próximos eventos',
    size: 'Médio',
  },
  empty: {
    title: 'Nada por enquanto',
    message: 'Abra o Dexday para buscar novos eventos.',
  },
  locked: {
    title: 'Dexday Plus',
    message: 'Toque para liberar os widgets ou atualizar sua assinatura.',
  },
};

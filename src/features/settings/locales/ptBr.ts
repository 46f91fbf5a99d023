import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  preferences: 'Preferências',
  collection: 'Sua coleção',
  about: 'Sobre',
  version: 'Versão {{version}}',
  language: {
    title: 'Idioma',
    system: 'O mesmo do celular',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
    retro: 'Retrô',
    midnight: 'Meia-noite',
    blossom: 'Cerejeira',
    premium: 'Com o Dexday Plus',
    locked: 'Requer o Dexday Plus',
  },
  disclaimer:
    'O Dexday é um app não oficial feito por fãs. Não é afiliado nem endossado pelos criadores ou donos de Pokémon GO. Os detalhes dos eventos podem mudar a critério da operadora do jogo.',
  credits: {
    title: 'Licenças e créditos',
    data: 'Dados do jogo',
    owners:
      'Nomes, dados e imagens de Pokémon pertencem aos seus donos. Estes projetos da comunidade disponibilizam os dados.',
    roles: {
      catalog: 'Atributos e ataques',
      names: 'Nomes em quatro idiomas',
      releases: 'O que já foi lançado',
      formulas: 'Fórmulas de batalha',
    },
    software: 'Fontes e código aberto',
  },
  privacy: {
    title: 'Privacidade',
    sections: {
      phone: {
        title: 'No seu celular',
        text: 'Sua coleção, seus ajustes e o histórico do assistente ficam no seu celular. As capturas de tela são lidas no aparelho, e o local da captura nunca é salvo. O Dexday nunca pede sua localização nem seu login do jogo.',
      },
      account: {
        title: 'Com uma conta',
        text: 'Guardamos seu e-mail, uma cópia da sua coleção, suas capturas de Megas e a situação da sua assinatura. As perguntas ao assistente são respondidas pelo nosso servidor, que guarda apenas uma contagem diária.',
      },
      rooms: {
        title: 'Nas salas de reide',
        text: 'Os membros da sua sala veem seu nome de Treinador. Seu código vai apenas para o anfitrião, ou para seus convidados quando você é o anfitrião. Ele é apagado quando você sai, quando a sala fecha ou 30 minutos após o início.',
      },
      diagnostics: {
        title: 'Diagnóstico',
        text: 'Se o app falhar, um relatório técnico vai para o Sentry. Nosso servidor registra cada solicitação com o endereço de rede, para manter o serviço e limitar abusos. Não há anúncios nem rastreamento.',
      },
      deletion: {
        title: 'Exportar e excluir',
        text: 'Em Ajustes você pode exportar sua coleção e excluir sua conta com tudo o que há nela.',
      },
    },
  },
  terms: {
    title: 'Termos',
    sections: {
      service: {
        title: 'O serviço',
        text: 'O Dexday é uma ajuda não oficial de planejamento, oferecida como está. Os horários vêm de anúncios oficiais e podem mudar. Counters e posições são estimativas calculadas.',
      },
      subscription: {
        title: 'Dexday Plus',
        text: 'A cobrança é feita na sua conta da loja ao assinar e a cada renovação. A assinatura se renova até você cancelar na loja, pelo menos 24 horas antes do fim do período. A loja cuida dos reembolsos. Excluir sua conta do Dexday não cancela a assinatura.',
      },
      conduct: {
        title: 'Jogar com outras pessoas',
        text: 'Crie salas apenas para reides em que você pode convidar, use seu próprio nome e código e não repasse códigos de outras pessoas. As regras do jogo continuam valendo.',
      },
    },
  },
};

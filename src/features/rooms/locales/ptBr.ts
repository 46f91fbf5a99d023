import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  unknownBoss: 'Chefe de reide',
  signedOut: 'Entre para criar ou participar de reides a distância. Você volta para cá em seguida.',
  disconnected: 'O tempo continua correndo. A tela atualiza assim que a conexão voltar.',
  none: {
    title: 'Você não está em uma fila ou sala',
    message: 'Escolha um chefe para entrar na fila ou criar uma sala.',
  },
  actions: {
    host: 'Criar sala',
    join: 'Entrar na fila',
    openQueue: 'Voltar para sua fila',
    openRoom: 'Voltar para sua sala',
    rejoin: 'Entrar na fila de novo',
    hostAgain: 'Criar outra sala',
    back: 'Voltar às reides',
  },
  profile: {
    title: 'Seu Treinador',
    heading: 'Você no jogo',
    notSet: 'Seu nome e código para as salas',
    name: 'Nome de Treinador',
    nameHint: 'Igual ao do jogo, para que encontrem você.',
    nameError: 'Digite seu nome do jogo: até {{max}} letras e números.',
    code: 'Código de Treinador',
    codeHint: '12 dígitos. No jogo: Amigos e depois Adicionar amigo.',
    codeError: 'Digite os 12 dígitos do seu código.',
    privacy:
      'Só seu anfitrião ou seus convidados veem seu código. Ele fica neste celular e o servidor o apaga quando você sai.',
    saved: 'Perfil salvo',
  },
  entry: {
    hostHint: 'Crie a sala no local da batalha',
    room: 'Sua sala',
    capacity: 'Tamanho da sala',
    capacityHint: 'O jogo envia 5 convites por vez, e mais após uma breve espera.',
    guestCount_one: 'Você e {{count}} convidado',
    guestCount_other: 'Você e {{count}} convidados',
    autoAdmit: 'Admitir automaticamente',
    autoAdmitHint: 'Desative para aprovar cada pessoa antes que ela veja seu código.',
    open: 'Abrir sala',
  },
  queue: {
    title: 'Fila da reide',
    status: 'Você é o nº {{position}} para {{boss}}',
    position: 'Sua posição na fila',
    number: 'Nº {{position}}',
    about: 'Cerca de {{duration}}',
    noEstimate: 'Ainda sem estimativa',
    priority: 'Prioridade Plus',
    order: 'Membros do Dexday Plus vão primeiro, depois quem esperou mais.',
    leave: 'Sair da fila',
  },
  background: {
    notified: {
      title: 'Você pode ir para o jogo',
      message:
        'O Dexday continua verificando e avisa quando houver sala. Se o celular o interromper, você mantém a posição e recebe uma sala ao voltar.',
    },
    denied: {
      title: 'As notificações estão desativadas',
      message:
        'Sem elas, o Dexday só verifica enquanto está aberto. Você mantém a posição até o tempo acabar e recebe uma sala ao voltar.',
    },
    suspended: {
      title: 'Deixe o Dexday aberto para receber uma sala',
      message:
        'O iOS pausa o Dexday enquanto você joga, então ele não consegue avisar. Você mantém a posição até o tempo acabar e recebe uma sala ao voltar.',
    },
    enable: 'Ativar notificações',
  },
  countdown: {
    expiry: 'para expirar',
    ready: 'para se preparar',
    start: 'para começar',
    close: 'para fechar',
  },
  room: {
    title: 'Sala da reide',
    size: '{{memberCount}} de {{capacity}}',
    hostCode: 'Código do anfitrião',
    copyCode: 'Copiar o código do anfitrião',
    codeCopied: 'Copiado. Cole em Adicionar amigo no jogo.',
    guestNames: 'Nomes dos convidados',
    copyNames: 'Copiar os nomes dos convidados',
    namesCopied: 'Copiados. Cole na busca de amigos do jogo.',
    ready: 'Tudo pronto',
    joined: 'Já entrei na reide',
    leave: 'Sair',
    start: 'Começar',
    close: 'Fechar',
  },
  steps: {
    addHost: 'Adicionar',
    getReady: 'Preparar',
    acceptInvite: 'Aceitar',
    gather: 'Reunir',
    addGuests: 'Aceitar',
    invite: 'Convidar',
  },
  phases: {
    pending: {
      title: 'Sala encontrada para {{boss}}',
      hint: 'Aguardando o anfitrião admitir você. Depois você verá o código.',
    },
    preparing: {
      title: 'Você está em uma sala de {{boss}}',
      hint: 'Adicione o anfitrião no jogo, volte e toque em Tudo pronto.',
    },
    ready: {
      title: 'Tudo pronto para {{boss}}',
      hint: 'Aguarde no jogo. O convite aparece lá quando a reide começar.',
    },
    invited: {
      title: 'Sua reide de {{boss}} começou',
      hint: 'O anfitrião está convidando. Abra o jogo e aceite seu convite.',
    },
    gathering: {
      title: 'Você é o anfitrião de {{boss}}',
      hint: 'Os convidados chegam pela fila. Aceite as solicitações no jogo.',
    },
    admitting: {
      title: 'Alguém quer entrar em {{boss}}',
      hint: 'Admita cada pessoa para compartilhar seu código.',
    },
    guestsReady: {
      title: 'Seus convidados estão prontos para {{boss}}',
      hint: 'Todos estão prontos. Aceite as solicitações e comece.',
    },
    inviting: {
      title: 'Sua reide de {{boss}} começou',
      hint: 'Entre no lobby do jogo, cole os nomes na busca de amigos e convide.',
    },
  },
  reminder: {
    title: '30 segundos para se preparar',
    body: 'Abra o Dexday e toque em Tudo pronto para manter sua vaga.',
  },
  members: {
    title: 'Treinadores',
    freeSlots_one: '{{count}} vaga livre',
    freeSlots_other: '{{count}} vagas livres',
    host: 'Anfitrião',
    you: 'Você',
    offered: 'Entrando',
    pending: 'Aguardando',
    preparing: 'Adicionando',
    ready: 'Pronto',
    admit: 'Admitir',
    admitName: 'Admitir {{name}}',
    removeName: 'Remover {{name}}',
  },
  prep: {
    title: 'Sua preparação',
    separator: ', ',
    heal: 'Cure {{names}}',
    healCounters: 'Cure seus melhores atacantes',
    party_one: 'Coloque seu escolhido em uma equipe',
    party_other: 'Coloque seus {{count}} escolhidos em uma equipe',
    partyOfCounters: 'Coloque-os em uma equipe',
    mega: 'Ative {{name}}',
    particles: 'Tenha Partículas Max suficientes',
    remotePass: 'Tenha um Passe de Reide a Distância',
    raidPass: 'Tenha um Passe de Reide',
    noPicks: 'Adicione criaturas à sua coleção para ver seus escolhidos aqui.',
  },
  confirm: {
    queue: {
      title: 'Sair da fila?',
      message: 'Você perderá sua posição.',
    },
    leave: {
      title: 'Sair desta sala?',
      message: 'Sua vaga vai para a próxima pessoa da fila.',
      action: 'Sair da sala',
    },
    close: {
      title: 'Fechar esta sala?',
      message: 'Seus convidados voltam para a posição deles na fila.',
      action: 'Fechar sala',
    },
    finish: {
      title: 'Enviou todos os convites?',
      message: 'Fechar apaga os nomes e códigos desta sala.',
      action: 'Fechar sala',
    },
    start: {
      title: 'Nem todos estão prontos',
      message:
        'Quem não adicionou você não pode receber convite. Quem ainda está entrando volta para a fila.',
      action: 'Começar mesmo assim',
    },
    remove: {
      title: 'Remover {{name}}?',
      message: 'Essa pessoa não voltará para esta sala.',
      action: 'Remover',
    },
  },
  requeued: {
    match_missed: 'Surgiu uma sala enquanto você estava fora. Você manteve sua posição.',
    host_left: 'Seu anfitrião anterior saiu e você recuperou sua posição.',
    host_timeout: 'Seu anfitrião anterior não começou a tempo e você recuperou sua posição.',
    already_started: 'Uma reide começou antes de você entrar. Você manteve sua posição.',
    removed: 'Um anfitrião não admitiu você. Você manteve sua posição.',
  },
  ended: {
    expired: {
      title: 'Nenhuma sala desta vez',
      message: 'Sua vez expirou antes de haver um anfitrião.',
    },
    left: {
      title: 'Você saiu',
      message: 'Seu código foi apagado do servidor.',
    },
    not_ready: {
      title: 'O tempo acabou',
      message: 'Você não tocou em Tudo pronto a tempo e sua vaga foi para outra pessoa.',
    },
    removed: {
      title: 'O anfitrião removeu você',
      message: 'Entre na fila de novo para conseguir outra sala.',
    },
    boss_unavailable: {
      title: 'Este chefe saiu das reides',
      message: 'A fila e as salas foram fechadas. Escolha outro chefe.',
    },
    raid_finished: {
      title: 'Sala fechada',
      message: 'A reide começou e a sala terminou. Todos os códigos foram apagados.',
    },
    host_left: {
      title: 'Sala fechada',
      message: 'Os convidados voltaram para a posição deles na fila.',
    },
    host_timeout: {
      title: 'Sua sala expirou',
      message: 'A reide não começou a tempo e os convidados voltaram para a fila.',
    },
  },
  errors: {
    offline: 'Requer conexão. Verifique e tente de novo.',
    changed: 'A sala acabou de mudar.',
    boss_unavailable: 'Este chefe não está nas reides agora.',
    ticket_exists: 'Você já está em uma fila ou sala.',
    rate_limited: 'Você entrou em muitas reides nesta hora. Tente mais tarde.',
    unknown: 'Algo deu errado. Tente de novo.',
  },
};

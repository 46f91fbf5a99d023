import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Importar',
  screenshot: 'Captura {{number}}',
  fields: {
    cp: 'PC',
    hp: 'PS',
    ivs: 'IVs',
    caughtDate: 'Capturado',
  },
  intro: {
    title: 'Importe capturas da avaliação',
    message:
      'No jogo, avalie uma criatura e tire uma captura quando as três barras encherem. Escolha até {{max}} por vez. A leitura é feita no seu celular.',
    choose: 'Escolher capturas',
    addManually: 'Adicionar manualmente',
    limited: 'Só as primeiras {{max}} capturas são importadas.',
    pickerFailed: 'Não foi possível abrir essas fotos. Tente só com capturas.',
  },
  denied: {
    title: 'O Dexday não vê suas fotos',
    message:
      'Permita o acesso às fotos nos Ajustes para importar capturas, ou adicione sua criatura manualmente.',
    openSettings: 'Abrir Ajustes',
  },
  scan: {
    progress: 'Lendo {{number}} de {{total}}',
    reading: 'Lendo…',
    waiting: 'Aguardando',
    needsSpecies: 'Vamos perguntar qual é a criatura',
    skipped: 'Ignorada: a espécie não foi lida',
  },
  failures: {
    not_appraisal: 'Não é uma tela de avaliação',
    corrupt: 'O arquivo está danificado ou não existe mais',
    too_large: 'A imagem tem mais de 50 megapixels',
    recognition_failed: 'A leitura falhou. Verifique o espaço livre e tente de novo.',
  },
  review: {
    title: 'Revisar {{number}} de {{total}}',
    complete: 'Lidas por completo: {{completeCount}} de {{total}} capturas',
    unknownSpecies: 'Criatura desconhecida',
    derivedCp: 'PC (calculado)',
    crop: 'A parte da captura com este dado',
    fits: 'PC, PS e IVs batem',
    doesNotFit: 'PC, PS e IVs não batem. Confira o valor.',
    later: 'Depois',
    skip: 'Pular',
    next: 'Salvar e seguir',
  },
  questions: {
    species: {
      title: 'Não conseguimos ler a espécie',
      hint: 'Ela está no balão de fala do líder da equipe.',
    },
    form: {
      title: 'Qual é a forma?',
      hint: 'Várias formas batem com estes valores.',
    },
    cp: {
      title: 'Não conseguimos ler o PC',
      hint: 'Ele fica no alto da captura.',
    },
    hp: {
      title: 'Não conseguimos ler os PS',
      hint: 'É o segundo número abaixo do nome.',
    },
    ivs: {
      title: 'Não conseguimos ler os IVs',
      hint: 'As barras talvez ainda estivessem se movendo. Ajuste como no jogo.',
    },
    caughtDate: {
      title: 'Quando foi capturado?',
      hint: 'A data mostra se você já salvou este antes.',
    },
  },
  match: {
    question_one: 'Você já salvou um capturado em {{date}}.',
    question_other: 'Você já salvou {{count}} capturados em {{date}}.',
    update: 'Atualizar',
    keepBoth: 'Manter os dois',
    keepBothHint: 'Salva a captura como uma nova criatura',
    batchTitle: '{{count}} parecem criaturas já salvas',
    batchHint:
      'Escolha abaixo, ou uma vez para todos. Se houver várias opções, você escolhe qual atualizar.',
    updateAll: 'Atualizar todos',
    keepAll: 'Manter todos',
    remaining_one: 'Falta {{count}} escolha',
    remaining_other: 'Faltam {{count}} escolhas',
  },
  summary: {
    title: 'Resumo',
    ready: 'Pronto para salvar',
    hint: 'As capturas não mostram ataques, brilhante ou sombroso. Toque em uma criatura para definir.',
    new: 'Novo',
    update: 'Atualizado',
    updates: 'Atualiza o capturado em {{date}}',
    mega: 'Mega',
    reviewAgain: 'Revisar de novo os dados não lidos',
    omitted: 'Não importadas',
    chooseOthers: 'Escolher outras capturas',
    save_one: 'Salvar {{count}} criatura',
    save_other: 'Salvar {{count}} criaturas',
    saved_one: '{{count}} criatura salva',
    saved_other: '{{count}} criaturas salvas',
  },
  discard: {
    title: 'Descartar esta importação?',
    message: 'Nada destas capturas será salvo. Suas fotos continuam como estão.',
    confirm: 'Descartar importação',
  },
};

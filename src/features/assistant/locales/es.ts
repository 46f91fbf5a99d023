import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Asistente',
  remaining_one: 'Queda {{count}}',
  remaining_other: 'Quedan {{count}}',
  placeholder: 'Pregunta algo',
  question: 'Tu pregunta',
  send: 'Enviar',
  signIn: {
    title: 'Inicia sesión para preguntar',
    message: 'Obtén respuestas sobre eventos, incursiones y ataques, con sus fuentes.',
  },
  welcome: {
    title: '¿Qué quieres saber?',
    message: 'Las respuestas salen de los datos de Dexday, con sus fuentes.',
  },
  examples: {
    event: '¿Qué hay este fin de semana?',
    boss: '¿Cómo vencer a Rayquaza?',
    move: '¿Mejores ataques de Metagross?',
    egg: '¿Qué sale de los huevos de 10 km?',
  },
  quota: {
    title: 'Preguntas de hoy',
    summary: 'Preguntas restantes: {{remaining}} de {{limit}}',
    reset: 'Se renueva: {{day}}, {{time}}',
    usedUp: 'Ya usaste las {{limit}} preguntas de hoy',
  },
  offline: 'Sin conexión puedes leer las respuestas anteriores.',
  failed: {
    error: 'No llegó la respuesta.',
    limit: 'Esta pregunta superó el límite diario.',
  },
  sources: 'Fuentes',
  showAll: 'Ver todo ({{total}})',
  showLess: 'Ver menos',
  verified: 'Verificado',
  lockedCounters: '{{total}} más con Dexday Plus',
  lockedTeam: 'Equipo con Dexday Plus',
  clear: {
    action: 'Borrar historial',
    title: '¿Borrar el historial?',
    message:
      'Tus preguntas y respuestas solo se guardan en este teléfono y no se pueden recuperar.',
    confirm: 'Borrar',
  },
  record: {
    attack: 'Ataque',
    defense: 'Defensa',
    stamina: 'Salud',
    maxCp: 'PC máx. {{cp}} al nivel {{level}}',
    weakTo: 'Débil contra',
    resists: 'Resiste',
    strongAgainst: 'Supereficaz contra',
    fastMoves: 'Ataques rápidos',
    chargedMoves: 'Ataques cargados',
    eliteMoves: 'Ataques élite',
    fast: 'Ataque rápido, en incursiones',
    charged: 'Ataque cargado, en incursiones',
    power: 'Potencia',
    energy: 'Energía',
    seconds: 'Segundos',
    missing: 'Este dato es más reciente que los datos del juego de este teléfono.',
  },
};

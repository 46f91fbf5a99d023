import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Importar',
  screenshot: 'Captura {{number}}',
  fields: {
    cp: 'PC',
    hp: 'PS',
    ivs: 'IV',
    caughtDate: 'Capturado',
  },
  intro: {
    title: 'Importa capturas de la valoración',
    message:
      'En el juego, valora una criatura y haz una captura cuando se llenen las tres barras. Elige hasta {{max}} cada vez. Se leen en tu teléfono.',
    choose: 'Elegir capturas',
    addManually: 'Añadir a mano',
    limited: 'Solo se importan las primeras {{max}} capturas.',
    pickerFailed: 'No se pudieron abrir esas fotos. Prueba solo con capturas.',
  },
  denied: {
    title: 'Dexday no puede ver tus fotos',
    message:
      'Permite el acceso a las fotos en Ajustes para importar capturas, o añade tu criatura a mano.',
    openSettings: 'Abrir Ajustes',
  },
  scan: {
    progress: 'Leyendo {{number}} de {{total}}',
    reading: 'Leyendo…',
    waiting: 'En espera',
    needsSpecies: 'Te preguntaremos qué criatura es',
    skipped: 'Omitida: no se leyó la especie',
  },
  failures: {
    not_appraisal: 'No es una pantalla de valoración',
    corrupt: 'El archivo está dañado o ya no existe',
    too_large: 'La imagen supera los 50 megapíxeles',
    recognition_failed: 'La lectura falló. Revisa el espacio libre y reinténtalo.',
  },
  review: {
    title: 'Revisar {{number}} de {{total}}',
    complete: 'Leídas por completo: {{completeCount}} de {{total}} capturas',
    unknownSpecies: 'Criatura desconocida',
    derivedCp: 'PC (calculados)',
    crop: 'La parte de tu captura con este dato',
    fits: 'Los PC, PS e IV encajan',
    doesNotFit: 'Los PC, PS e IV no encajan. Revisa el valor.',
    later: 'Luego',
    skip: 'Omitir',
    next: 'Guardar y seguir',
  },
  questions: {
    species: {
      title: 'No pudimos leer la especie',
      hint: 'Está en el bocadillo del líder de equipo.',
    },
    form: {
      title: '¿Qué forma es?',
      hint: 'Varias formas encajan con estos valores.',
    },
    cp: {
      title: 'No pudimos leer los PC',
      hint: 'Están arriba en tu captura.',
    },
    hp: {
      title: 'No pudimos leer los PS',
      hint: 'Es el segundo número bajo el nombre.',
    },
    ivs: {
      title: 'No pudimos leer los IV',
      hint: 'Puede que las barras aún se movieran. Ajústalas como en el juego.',
    },
    caughtDate: {
      title: '¿Cuándo se capturó?',
      hint: 'La fecha nos dice si ya lo tenías guardado.',
    },
  },
  match: {
    question_one: 'Ya guardaste uno capturado el {{date}}.',
    question_other: 'Ya guardaste {{count}} capturados el {{date}}.',
    update: 'Actualizar',
    keepBoth: 'Conservar ambos',
    keepBothHint: 'Guarda la captura como una criatura nueva',
    batchTitle: '{{count}} se parecen a criaturas guardadas',
    batchHint:
      'Elige abajo, o una vez para todos. Si hay varias coincidencias, eliges tú cuál actualizar.',
    updateAll: 'Actualizar todos',
    keepAll: 'Conservar todos',
    remaining_one: 'Falta {{count}} decisión',
    remaining_other: 'Faltan {{count}} decisiones',
  },
  summary: {
    title: 'Resumen',
    ready: 'Listo para guardar',
    hint: 'Las capturas no muestran los ataques ni si es variocolor u oscuro. Toca una criatura para indicarlo.',
    new: 'Nuevo',
    update: 'Actualizado',
    updates: 'Actualiza el capturado el {{date}}',
    mega: 'Mega',
    reviewAgain: 'Revisar de nuevo los datos no leídos',
    omitted: 'No importadas',
    chooseOthers: 'Elegir otras capturas',
    save_one: 'Guardar {{count}} criatura',
    save_other: 'Guardar {{count}} criaturas',
    saved_one: '{{count}} criatura guardada',
    saved_other: '{{count}} criaturas guardadas',
  },
  discard: {
    title: '¿Descartar esta importación?',
    message: 'No se guarda nada de estas capturas. Tus fotos no cambian.',
    confirm: 'Descartar importación',
  },
};

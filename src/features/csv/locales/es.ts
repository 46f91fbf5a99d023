import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Importar un CSV',
  reading: 'Leyendo el archivo',
  exportFailed: 'No se pudo exportar. Libera espacio en el teléfono y vuelve a intentarlo.',
  start: {
    title: 'Trae toda tu colección',
    export: 'Exporta un CSV',
    exportHint: 'Desde Poke Genie o Calcy IV en inglés, o desde Dexday.',
    review: 'Revisa el resumen',
    reviewHint: 'No se guarda nada hasta que lo confirmes.',
    repeat: 'Repite cuando quieras',
    repeatHint: 'Las criaturas que ya tienes se actualizan.',
    limits: 'Hasta {{maxRowCount, number}} filas y {{maxMegabytes}} MB',
    choose: 'Elegir un archivo',
  },
  dateOrder: {
    title: '¿Qué va primero, el día o el mes?',
    message: 'Las fechas de este archivo, como {{date}}, pueden leerse de las dos formas.',
    day_first: 'El día (31/12)',
    month_first: 'El mes (12/31)',
  },
  failed: {
    title: 'No se pudo importar el archivo',
    chooseAnother: 'Elegir otro archivo',
  },
  problems: {
    unreadable:
      'No se pudo abrir como texto. Guárdalo en el teléfono como «CSV UTF-8» y vuelve a intentarlo.',
    file_too_large: 'Ocupa más de {{maxMegabytes}} MB. Divídelo en archivos más pequeños.',
    too_many_rows: 'Tiene más de {{maxRowCount, number}} filas. Divídelo en archivos más pequeños.',
    empty_file: 'No contiene ninguna criatura. Vuelve a exportarlo.',
    invalid_encoding: 'No es texto UTF-8. Guárdalo como «CSV UTF-8» en tu hoja de cálculo.',
    unknown_format:
      'Sus columnas no son las de una exportación en inglés de Poke Genie, Calcy IV o Dexday.',
    missing_columns: 'Faltan estas columnas: {{columns}}. Vuelve a exportarlo con ellas.',
    duplicate_column: 'Tiene dos columnas llamadas «{{column}}». Quita una.',
    invalid_quotes:
      'Hay unas comillas mal puestas en la línea {{line}}. Corrígelas o vuelve a exportarlo.',
    mixed_date_orders:
      'La línea {{dayFirstLine}} empieza por el día y la {{monthFirstLine}} por el mes. Usa un solo formato de fecha.',
  },
  summary: {
    source: 'Exportado de {{app}}',
    added: 'Nuevas',
    updated: 'Con cambios',
    skipped: 'Omitidas',
    unchanged_one: '{{count, number}} criatura ya está al día',
    unchanged_other: '{{count, number}} criaturas ya están al día',
    merged_one: '{{count, number}} fila Mega se une a su criatura base',
    merged_other: '{{count, number}} filas Mega se unen a su criatura base',
    notSaved: 'Aún no se ha guardado nada, y luego podrás deshacer la importación.',
    noChanges: 'Este archivo no añade nada a tu colección.',
    stale: 'Tu colección acaba de cambiar. Revisa el nuevo resumen.',
    skippedTitle: 'Filas omitidas',
    ignoredTitle: 'Importadas sin algún valor',
    ignored: 'No reconocido',
    line: 'Línea {{line}}',
    more: 'y {{remainingCount, number}} más',
    save_one: 'Importar {{count, number}}',
    save_other: 'Importar {{count, number}}',
  },
  skipReasons: {
    earlier_scan: 'Escaneo antiguo de otra fila',
    column_count: 'Número de columnas incorrecto',
    unknown_species: 'Especie desconocida',
    unknown_form: 'Forma desconocida',
    invalid_value: 'Valor imposible',
    duplicate_id: 'Repite una fila anterior',
    saved_is_newer: 'Tu copia guardada es más reciente',
  },
  saved: {
    title_one: '{{count, number}} criatura importada',
    title_other: '{{count, number}} criaturas importadas',
    message: 'Nuevas: {{addedCount, number}}. Con cambios: {{updatedCount, number}}.',
    undo: 'Deshacer la importación',
    undone: 'Importación deshecha',
  },
};

import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  unknownBoss: 'Jefe de incursión',
  signedOut:
    'Inicia sesión para organizar incursiones remotas o unirte a ellas. Volverás aquí después.',
  disconnected: 'El tiempo sigue corriendo. Se actualizará en cuanto vuelva la conexión.',
  none: {
    title: 'No estás en ninguna cola ni sala',
    message: 'Elige un jefe para unirte a su cola o crear una sala.',
  },
  actions: {
    host: 'Crear sala',
    join: 'Unirse a la cola',
    openQueue: 'Volver a tu cola',
    openRoom: 'Volver a tu sala',
    rejoin: 'Volver a la cola',
    hostAgain: 'Crear otra sala',
    back: 'Volver a incursiones',
  },
  profile: {
    title: 'Tu Entrenador',
    heading: 'Tú en el juego',
    notSet: 'Tu nombre y código para las salas',
    name: 'Nombre de Entrenador',
    nameHint: 'Igual que en el juego, para que te encuentren.',
    nameError: 'Escribe tu nombre del juego: hasta {{max}} letras y números.',
    code: 'Código de Entrenador',
    codeHint: '12 dígitos. En el juego: Amistades y luego Añadir.',
    codeError: 'Escribe los 12 dígitos de tu código.',
    privacy:
      'Solo tu anfitrión o tus invitados ven tu código. Se guarda en este teléfono y el servidor lo borra cuando sales.',
    saved: 'Perfil guardado',
  },
  entry: {
    hostHint: 'Organiza desde el lugar del combate',
    room: 'Tu sala',
    capacity: 'Tamaño de la sala',
    capacityHint: 'El juego envía 5 invitaciones a la vez, y más tras una breve espera.',
    guestCount_one: 'Tú y {{count}} invitado',
    guestCount_other: 'Tú y {{count}} invitados',
    autoAdmit: 'Admitir automáticamente',
    autoAdmitHint: 'Desactívalo para aprobar a cada persona antes de que vea tu código.',
    open: 'Abrir sala',
  },
  queue: {
    title: 'Cola',
    status: 'Eres el n.º {{position}} para {{boss}}',
    position: 'Tu puesto en la cola',
    number: 'N.º {{position}}',
    about: 'Aprox. {{duration}}',
    noEstimate: 'Aún sin espera estimada',
    priority: 'Prioridad Plus',
    order: 'Primero van los miembros de Dexday Plus y luego quien más ha esperado.',
    leave: 'Salir de la cola',
  },
  background: {
    notified: {
      title: 'Puedes cambiar al juego',
      message:
        'Dexday sigue comprobando y te avisa cuando haya sala. Si el teléfono lo detiene, conservas tu puesto y tendrás sala al volver.',
    },
    denied: {
      title: 'Las notificaciones están desactivadas',
      message:
        'Sin ellas, Dexday solo comprueba mientras está abierto. Conservas tu puesto hasta que acabe el tiempo y tendrás sala al volver.',
    },
    suspended: {
      title: 'Deja Dexday abierto para tener sala',
      message:
        'iOS pausa Dexday mientras juegas, así que no puede avisarte. Conservas tu puesto hasta que acabe el tiempo y tendrás sala al volver.',
    },
    enable: 'Activar notificaciones',
  },
  countdown: {
    expiry: 'para caducar',
    ready: 'para prepararte',
    start: 'para empezar',
    close: 'para el cierre',
  },
  room: {
    title: 'Sala',
    size: '{{memberCount}} de {{capacity}}',
    hostCode: 'Código del anfitrión',
    copyCode: 'Copiar el código del anfitrión',
    codeCopied: 'Copiado. Pégalo en el juego para añadir la amistad.',
    guestNames: 'Nombres de los invitados',
    copyNames: 'Copiar los nombres de los invitados',
    namesCopied: 'Copiados. Pégalos en la búsqueda de amistades.',
    ready: 'Todo listo',
    joined: 'Ya entré en la incursión',
    leave: 'Salir',
    start: 'Empezar',
    close: 'Cerrar',
  },
  steps: {
    addHost: 'Añadir',
    getReady: 'Prepararse',
    acceptInvite: 'Aceptar',
    gather: 'Reunir',
    addGuests: 'Aceptar',
    invite: 'Invitar',
  },
  phases: {
    pending: {
      title: 'Hay sala para {{boss}}',
      hint: 'Esperando a que el anfitrión te admita. Después verás su código.',
    },
    preparing: {
      title: 'Estás en una sala de {{boss}}',
      hint: 'Añade al anfitrión en el juego, vuelve y toca Todo listo.',
    },
    ready: {
      title: 'Todo listo para {{boss}}',
      hint: 'Espera en el juego. La invitación aparecerá allí al empezar.',
    },
    invited: {
      title: 'Tu incursión de {{boss}} ha empezado',
      hint: 'El anfitrión está invitando. Abre el juego y acepta tu invitación.',
    },
    gathering: {
      title: 'Organizas {{boss}}',
      hint: 'Los invitados llegan desde la cola. Acepta sus solicitudes en el juego.',
    },
    admitting: {
      title: 'Alguien quiere unirse a {{boss}}',
      hint: 'Admite a cada persona para darle tu código.',
    },
    guestsReady: {
      title: 'Tus invitados están listos para {{boss}}',
      hint: 'Todos están listos. Acepta sus solicitudes y empieza.',
    },
    inviting: {
      title: 'Tu incursión de {{boss}} ha empezado',
      hint: 'Entra en la sala de espera del juego, pega los nombres en la búsqueda e invita.',
    },
  },
  reminder: {
    title: '30 segundos para prepararte',
    body: 'Abre Dexday y toca Todo listo para conservar tu plaza.',
  },
  members: {
    title: 'Entrenadores',
    freeSlots_one: '{{count}} plaza libre',
    freeSlots_other: '{{count}} plazas libres',
    host: 'Anfitrión',
    you: 'Tú',
    offered: 'Entrando',
    pending: 'En espera',
    preparing: 'Añadiendo',
    ready: 'Listo',
    admit: 'Admitir',
    admitName: 'Admitir a {{name}}',
    removeName: 'Quitar a {{name}}',
  },
  prep: {
    title: 'Tu preparación',
    separator: ', ',
    heal: 'Cura a {{names}}',
    healCounters: 'Cura a tus mejores atacantes',
    party_one: 'Pon a tu elegido en un equipo',
    party_other: 'Pon a tus {{count}} elegidos en un equipo',
    partyOfCounters: 'Ponlos en un equipo',
    mega: 'Activa a {{name}}',
    particles: 'Ten suficientes Partículas Max',
    remotePass: 'Ten un Pase de Incursión Remota',
    raidPass: 'Ten un Pase de Incursión',
    noPicks: 'Añade criaturas a tu colección para ver aquí tus elegidos.',
  },
  confirm: {
    queue: {
      title: '¿Salir de la cola?',
      message: 'Perderás tu puesto.',
    },
    leave: {
      title: '¿Salir de esta sala?',
      message: 'Tu plaza pasará a la siguiente persona de la cola.',
      action: 'Salir de la sala',
    },
    close: {
      title: '¿Cerrar esta sala?',
      message: 'Tus invitados volverán a su puesto en la cola.',
      action: 'Cerrar sala',
    },
    finish: {
      title: '¿Enviaste todas las invitaciones?',
      message: 'Al cerrar se borran los nombres y códigos de esta sala.',
      action: 'Cerrar sala',
    },
    start: {
      title: 'No todos están listos',
      message:
        'Quien no te haya añadido no podrá recibir invitación. Quien aún esté entrando volverá a la cola.',
      action: 'Empezar de todos modos',
    },
    remove: {
      title: '¿Quitar a {{name}}?',
      message: 'No volverá a entrar en esta sala.',
      action: 'Quitar',
    },
  },
  requeued: {
    match_missed: 'Hubo una sala mientras no estabas. Conservaste tu puesto.',
    host_left: 'Tu anfitrión anterior se fue y recuperaste tu puesto.',
    host_timeout: 'Tu anfitrión anterior no empezó a tiempo y recuperaste tu puesto.',
    already_started: 'Una incursión empezó antes de que entraras. Conservaste tu puesto.',
    removed: 'Un anfitrión no te admitió. Conservaste tu puesto.',
  },
  ended: {
    expired: {
      title: 'No hubo sala esta vez',
      message: 'Tu turno caducó antes de que hubiera un anfitrión.',
    },
    left: {
      title: 'Has salido',
      message: 'Tu código se ha borrado del servidor.',
    },
    not_ready: {
      title: 'Se acabó el tiempo',
      message: 'No tocaste Todo listo a tiempo y tu plaza pasó a otra persona.',
    },
    removed: {
      title: 'El anfitrión te quitó',
      message: 'Vuelve a la cola para conseguir otra sala.',
    },
    boss_unavailable: {
      title: 'Este jefe ya no está en las incursiones',
      message: 'Su cola y sus salas están cerradas. Elige otro jefe.',
    },
    raid_finished: {
      title: 'Sala cerrada',
      message: 'La incursión empezó y la sala terminó. Se han borrado todos los códigos.',
    },
    host_left: {
      title: 'Sala cerrada',
      message: 'Los invitados volvieron a su puesto en la cola.',
    },
    host_timeout: {
      title: 'Tu sala ha caducado',
      message: 'La incursión no empezó a tiempo y los invitados volvieron a la cola.',
    },
  },
  errors: {
    offline: 'Se necesita conexión. Compruébala y reinténtalo.',
    changed: 'La sala acaba de cambiar.',
    boss_unavailable: 'Este jefe no está ahora en las incursiones.',
    ticket_exists: 'Ya estás en una cola o sala.',
    rate_limited: 'Te has unido a muchas incursiones esta hora. Inténtalo más tarde.',
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
  },
};

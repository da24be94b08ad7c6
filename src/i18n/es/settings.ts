import type { settings as englishSettings } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof englishSettings> = {
  title: 'Ajustes',
  delete: 'Eliminar',
  sections: {
    puzzle: 'Puzle',
    background: 'Fondo',
    voice: 'Voz',
    sound: 'Sonido',
    trips: 'Viajes',
    privacy: 'Privacidad',
  },
  chooser: {
    titles: { puzzle: 'Elige un puzle', voice: 'Elige una voz', background: 'Elige un fondo' },
    done: 'Listo',
  },
  photos: {
    label: 'Tu foto {{number}}',
    add: 'Añadir una foto',
    opening: 'Abriendo…',
    delete: 'Eliminar esta foto',
    deleteTitle: '¿Eliminar esta foto?',
    deleteMessage: 'La original se queda en tu galería.',
    problems: {
      limitReached: {
        title: 'Ya tienes {{max}} fotos',
        message: 'Para hacer sitio a otra, toca una foto y elimínala.',
      },
      unreadable: {
        title: 'No podemos abrir esa foto',
        message: 'Puede que esté dañada o aún sin descargar. Prueba con otra.',
      },
      tooSmall: {
        title: 'Esa foto es muy pequeña',
        message: 'El puzle se vería borroso. Prueba con una más grande.',
      },
    },
  },
  crop: {
    title: 'Tu foto',
    frame: 'La parte de la foto que será el puzle',
    hint: 'Arrastra y amplía hasta que quepan todas las caras.',
    zoom: 'Zoom',
    move: {
      left: 'Mover la foto a la izquierda',
      up: 'Mover la foto hacia arriba',
      down: 'Mover la foto hacia abajo',
      right: 'Mover la foto a la derecha',
    },
    save: 'Usar esta foto',
    saving: 'Guardando…',
    failed: 'No se ha podido guardar la foto. Libera espacio en el teléfono o prueba con otra.',
  },
  voices: {
    recordTitle: 'Graba tu propia voz',
    recordMessage: 'Nada tranquiliza tanto como tú.',
    recordedCount: '{{recorded}} de {{total}} mensajes grabados',
    languageTitle: 'Conejito y Oso hablan inglés',
    languageMessage:
      'Este teléfono no tiene una voz sin conexión en tu idioma. Puedes grabar la tuya.',
  },
  sound: {
    voice: 'Mensajes de voz',
    music: 'Música',
    volume: 'Volumen de la música',
    playMusic: 'Escuchar la música',
    stopMusic: 'Parar la música',
  },
  trips: {
    distance: 'Distancia',
    units: { km: 'km', mi: 'mi' },
    unitNames: { km: 'Kilómetros', mi: 'Millas' },
  },
  history: {
    clear: 'Borrar el historial',
    title: 'Historial de búsqueda',
    empty: 'Nada que borrar',
    count_one: '{{count}} búsqueda',
    count_other: '{{count}} búsquedas',
    confirmTitle: '¿Borrar el historial de búsqueda?',
    confirmMessage: 'Tus lugares guardados se conservan.',
    confirm: 'Borrar',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    confirmTitle: '¿Eliminarlo todo?',
    confirmMessage:
      'Se eliminarán para siempre todas las cartas, los lugares, las fotos, las grabaciones y los ajustes. Si hay un viaje en marcha, terminará.',
    confirm: 'Eliminar todo',
    done: 'Se ha eliminado todo.',
    failed: 'Algunos datos no se han podido eliminar. Vuelve a intentarlo.',
  },
  recorder: {
    title: 'Tu voz',
    intro: '¡Graba cuatro mensajes cortos!',
    privacy: 'Las grabaciones se quedan en este teléfono.',
    slots: {
      start: { name: 'Salida', suggestion: '«¡Allá vamos! Mira cómo crece el puzle».' },
      progress: { name: 'Pieza nueva', suggestion: '«¡Una pieza nueva! Ya estamos más cerca».' },
      almostThere: {
        name: 'Casi llegamos',
        suggestion: '«Falta poquito. ¡Lo estás haciendo genial!»',
      },
      arrived: { name: 'Llegada', suggestion: '«¡Ya llegamos! Dale la vuelta a tu carta».' },
    },
    suggestionLabel: 'Puedes decir',
    empty: 'Suena la voz de la app',
    recorded: 'Grabado · {{seconds}} s',
    ready: 'Toca y habla, hasta {{max}} s',
    recording: 'Grabando · {{seconds}} de {{max}} s',
    open: 'Grabar: {{slot}}',
    openAgain: 'Volver a grabar: {{slot}}',
    start: 'Empezar a grabar',
    stop: 'Parar y guardar',
    cancel: 'Cancelar la grabación',
    play: 'Escuchar: {{slot}}',
    stopPlaying: 'Dejar de escuchar: {{slot}}',
    delete: 'Eliminar: {{slot}}',
    deleteTitle: '¿Eliminar este mensaje?',
    deleteMessage: 'En «{{slot}}» volverá a sonar la voz de la app.',
    failed: 'No se ha grabado, así que todo sigue igual. Vuelve a intentarlo.',
    tooShort: 'Ha sido muy corto. Toca, habla y vuelve a tocar.',
    unreadable: 'No se puede reproducir ese mensaje. Vuelve a grabarlo.',
    deniedTitle: 'Micrófono desactivado',
    deniedMessage:
      'Las voces de la app siguen funcionando. Para grabar la tuya, permite el micrófono en los ajustes del teléfono.',
  },
  places: {
    title: 'Lugares guardados',
    favorites: 'Favoritos',
    favoritesNote: 'Se guardan siempre',
    recent: 'Recientes',
    recentNote: 'Hasta {{max}} lugares',
    emptyTitle: 'Aún no hay lugares',
    emptyMessage:
      'Aquí aparecen los lugares a los que viajas. Guarda tu casa para volver con un toque.',
    addFavorite: 'Añadir a favoritos',
    removeFavorite: 'Quitar de favoritos',
    limitTitle: 'Ya tienes {{max}} favoritos',
    limitMessage: 'Quita uno para hacer sitio a otro.',
    rename: 'Cambiar el nombre',
    nameLabel: 'Nombre del lugar',
    nameMissing: 'Escribe un nombre.',
    save: 'Guardar',
    deleteTitle: '¿Eliminar este lugar?',
    deleteConfirm: 'Eliminar el lugar',
    deleteMessage: '«{{name}}» sale de la lista. Las cartas se conservan.',
  },
  home: {
    label: 'Casa',
    save: 'Mi casa está aquí',
    locating: 'Buscando tu ubicación…',
    saved: 'Este lugar es ahora tu casa.',
    replaceTitle: '¿Mover tu casa aquí?',
    replaceMessage: 'Este lugar sustituye a la casa que tenías guardada.',
    replace: 'Mover mi casa',
    problems: {
      denied: {
        title: 'Ubicación desactivada',
        message: 'Para guardar este lugar, permite la ubicación en los ajustes del teléfono.',
      },
      approximate: {
        title: 'Tu ubicación es aproximada',
        message:
          'Para guardar este punto, permite la ubicación exacta en los ajustes del teléfono.',
      },
      noFix: {
        title: 'No sabemos dónde estás',
        message: 'La señal GPS es muy débil. Prueba al aire libre o cerca de una ventana.',
      },
    },
  },
  about: {
    title: 'Acerca de la app',
    rowDetail: 'Privacidad y licencias',
    privacyTitle: 'Hecha para familias',
    privacyMessage: 'Sin cuentas, sin anuncios, sin rastreo.',
    facts: {
      device: {
        title: 'Se queda en este teléfono',
        message:
          'Los lugares, las búsquedas, las fotos, las grabaciones y las cartas se guardan aquí y no entran en las copias de seguridad en la nube.',
      },
      server: {
        title: 'Se envía a nuestro servidor',
        message:
          'Lo que buscas, tu ubicación y tu destino van a nuestro propio servidor para encontrar lugares y tiempos de viaje. No van a ningún otro sitio ni se vinculan contigo.',
      },
      location: {
        title: 'Solo mientras la usas',
        message: 'La app nunca consulta tu ubicación en segundo plano.',
      },
    },
    mapTitle: 'Datos del mapa',
    mapLicense: 'Open Database License, openstreetmap.org/\u200Bcopyright',
    licensesTitle: 'Licencias',
    licensesRow: 'Fuentes, iconos, sonidos y software',
  },
  lock: {
    title: 'Bloqueo infantil',
    on: 'Activado',
    off: 'Desactivado',
    onTitle: 'Bloqueo infantil activado',
    offTitle: 'Bloqueo infantil desactivado',
    offMessage: 'Es parte del teléfono, así que solo tú puedes activarlo. Son tres pasos.',
    step: 'Paso {{number}}',
    ios: {
      steps: {
        step1: 'Abre Ajustes, luego Accesibilidad y después Acceso guiado.',
        step2: 'Activa Acceso guiado y define un código.',
        step3: 'Vuelve a esta app, pulsa tres veces el botón lateral y toca Iniciar.',
      },
      unlock: 'Para desactivarlo, pulsa tres veces el botón lateral e introduce tu código.',
      warning:
        'Acceso guiado bloquea las llamadas de emergencia y la detección de accidentes. No lo uses en el único teléfono de quien conduce.',
    },
    android: {
      steps: {
        step1: 'Abre Ajustes y busca «fijar».',
        step2: 'Activa la opción de fijar aplicaciones.',
        step3: 'Abre las aplicaciones recientes, toca el icono de esta app y elige Fijar.',
      },
      unlock:
        'Para desactivarlo, desliza hacia arriba y mantén pulsado, o mantén pulsados a la vez Atrás y Recientes.',
      warning:
        'Para hacer una llamada de emergencia, antes tienes que dejar de fijar la app. No la fijes en el único teléfono de quien conduce.',
    },
    unlockTitle: 'Después del viaje',
    warningTitle: 'Deja un teléfono libre para emergencias',
  },
};

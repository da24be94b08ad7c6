import type { settings as englishSettings } from '../en/settings';
import type { Translation } from '../translation';

// The spaces before ! ? : and inside « » are U+00A0, since the fonts have no U+202F.
export const settings: Translation<typeof englishSettings> = {
  title: 'Réglages',
  delete: 'Supprimer',
  sections: {
    puzzle: 'Puzzle',
    background: 'Décor',
    voice: 'Voix',
    sound: 'Son',
    trips: 'Trajets',
    privacy: 'Confidentialité',
  },
  chooser: {
    titles: {
      puzzle: 'Choisis un puzzle',
      voice: 'Choisis une voix',
      background: 'Choisis un décor',
    },
    done: 'Terminé',
  },
  photos: {
    label: 'Ta photo {{number}}',
    add: 'Ajouter une photo',
    opening: 'Ouverture…',
    delete: 'Supprimer cette photo',
    deleteTitle: 'Supprimer cette photo ?',
    deleteMessage: 'L’original reste dans ta photothèque.',
    problems: {
      limitReached: {
        title: 'Déjà {{max}} photos',
        message: 'Pour faire de la place, touche une photo et supprime-la.',
      },
      unreadable: {
        title: 'Impossible d’ouvrir cette photo',
        message: 'Elle est peut-être abîmée ou pas encore téléchargée. Essaies-en une autre.',
      },
      tooSmall: {
        title: 'Cette photo est trop petite',
        message: 'Le puzzle serait flou. Choisis-en une plus grande.',
      },
    },
  },
  crop: {
    title: 'Ta photo',
    frame: 'La partie de la photo qui devient le puzzle',
    hint: 'Déplace et zoome pour voir tous les visages.',
    zoom: 'Zoom',
    move: {
      left: 'Déplacer la photo vers la gauche',
      up: 'Déplacer la photo vers le haut',
      down: 'Déplacer la photo vers le bas',
      right: 'Déplacer la photo vers la droite',
    },
    save: 'Utiliser cette photo',
    saving: 'Enregistrement…',
    failed:
      'Impossible d’enregistrer la photo. Libère de la place sur le téléphone ou choisis-en une autre.',
  },
  voices: {
    recordTitle: 'Enregistre ta voix',
    recordMessage: 'Rien ne rassure autant que toi.',
    recordedCount: 'Messages enregistrés : {{recorded}} sur {{total}}',
    languageTitle: 'Lapin et Ours parlent anglais',
    languageMessage:
      'Ce téléphone n’a pas de voix hors ligne dans ta langue. Tu peux enregistrer la tienne à la place.',
  },
  sound: {
    voice: 'Messages vocaux',
    music: 'Musique',
    volume: 'Volume de la musique',
    playMusic: 'Écouter la musique',
    stopMusic: 'Arrêter la musique',
  },
  trips: {
    distance: 'Distance',
    units: { km: 'km', mi: 'mi' },
    unitNames: { km: 'Kilomètres', mi: 'Miles' },
  },
  history: {
    clear: 'Effacer l’historique',
    title: 'Historique de recherche',
    empty: 'Rien à effacer',
    count_one: '{{count}} recherche',
    count_other: '{{count}} recherches',
    confirmTitle: 'Effacer l’historique de recherche ?',
    confirmMessage: 'Tes lieux enregistrés sont conservés.',
    confirm: 'Effacer',
  },
  deleteAll: {
    title: 'Supprimer les données',
    confirmTitle: 'Tout supprimer ?',
    confirmMessage:
      'Cartes, lieux, photos, enregistrements et réglages seront tous supprimés pour de bon. Tout trajet en cours s’arrêtera.',
    confirm: 'Tout supprimer',
    done: 'Tout a été supprimé.',
    failed: 'Certaines données n’ont pas pu être supprimées. Réessaie.',
  },
  recorder: {
    title: 'Ta voix',
    intro: 'Enregistre quatre petits messages !',
    privacy: 'Les enregistrements restent sur ce téléphone.',
    slots: {
      start: { name: 'Départ', suggestion: '« C’est parti ! Regarde le puzzle grandir. »' },
      progress: { name: 'Nouvelle pièce', suggestion: '« Une nouvelle pièce ! On se rapproche. »' },
      almostThere: {
        name: 'Presque arrivés',
        suggestion: '« On y est presque. Bravo pour ta patience ! »',
      },
      arrived: { name: 'Arrivée', suggestion: '« On est arrivés ! Retourne ta carte. »' },
    },
    suggestionLabel: 'Tu peux dire',
    empty: 'Avec la voix de l’app',
    recorded: 'Enregistré · {{seconds}} s',
    ready: 'Touche et parle, {{max}} s maximum',
    recording: 'En cours · {{seconds}} s sur {{max}}',
    open: 'Enregistrer : {{slot}}',
    openAgain: 'Réenregistrer : {{slot}}',
    start: 'Lancer l’enregistrement',
    stop: 'Arrêter et garder',
    cancel: 'Annuler l’enregistrement',
    play: 'Écouter : {{slot}}',
    stopPlaying: 'Arrêter l’écoute : {{slot}}',
    delete: 'Supprimer : {{slot}}',
    deleteTitle: 'Supprimer ce message ?',
    deleteMessage: 'La voix de l’app prendra le relais pour « {{slot}} ».',
    failed: 'L’enregistrement a échoué, rien n’a changé. Réessaie.',
    tooShort: 'C’était très court. Touche, parle, puis touche à nouveau.',
    unreadable: 'Impossible de lire ce message. Enregistre-le à nouveau.',
    deniedTitle: 'Le micro est désactivé',
    deniedMessage:
      'Les voix de l’app marchent toujours. Pour enregistrer la tienne, autorise le micro dans les réglages du téléphone.',
  },
  places: {
    title: 'Lieux enregistrés',
    favorites: 'Favoris',
    favoritesNote: 'Toujours conservés',
    recent: 'Récents',
    recentNote: 'Jusqu’à {{max}} lieux',
    emptyTitle: 'Pas encore de lieux',
    emptyMessage:
      'Tes destinations s’affichent ici. Enregistre ta maison pour lancer le retour en un geste.',
    addFavorite: 'Ajouter aux favoris',
    removeFavorite: 'Retirer des favoris',
    limitTitle: 'Déjà {{max}} favoris',
    limitMessage: 'Retires-en un pour faire de la place.',
    rename: 'Renommer',
    nameLabel: 'Nom du lieu',
    nameMissing: 'Saisis un nom.',
    save: 'Enregistrer',
    deleteTitle: 'Supprimer ce lieu ?',
    deleteConfirm: 'Supprimer le lieu',
    deleteMessage: '« {{name}} » quitte la liste. Les cartes sont conservées.',
  },
  home: {
    label: 'Maison',
    save: 'Ma maison est ici',
    locating: 'Recherche de ta position…',
    saved: 'Ce lieu est maintenant ta maison.',
    replaceTitle: 'Déplacer la maison ici ?',
    replaceMessage: 'Ce lieu remplace la maison déjà enregistrée.',
    replace: 'Déplacer la maison',
    problems: {
      denied: {
        title: 'Localisation désactivée',
        message:
          'Pour enregistrer ce lieu, autorise la localisation dans les réglages du téléphone.',
      },
      approximate: {
        title: 'Ta position est approximative',
        message:
          'Pour enregistrer ce lieu précis, autorise la position exacte dans les réglages du téléphone.',
      },
      noFix: {
        title: 'Position introuvable',
        message: 'Le signal GPS est trop faible. Réessaie dehors ou près d’une fenêtre.',
      },
    },
  },
  about: {
    title: 'À propos',
    rowDetail: 'Confidentialité et licences',
    privacyTitle: 'Pensée pour les familles',
    privacyMessage: 'Sans compte, sans pub, sans pistage.',
    facts: {
      device: {
        title: 'Gardé sur ce téléphone',
        message:
          'Les lieux, recherches, photos, enregistrements et cartes surprises sont stockés ici et exclus des sauvegardes dans le cloud.',
      },
      server: {
        title: 'Envoyé à notre serveur',
        message:
          'Tes recherches, ta position et ta destination sont envoyées à notre propre serveur pour trouver les lieux et les temps de trajet. Elles ne vont nulle part ailleurs et ne sont pas liées à ton identité.',
      },
      location: {
        title: 'Seulement quand tu l’utilises',
        message: 'L’app ne consulte jamais ta position en arrière-plan.',
      },
    },
    mapTitle: 'Données cartographiques',
    mapLicense: 'Open Database License, openstreetmap.org/\u200Bcopyright',
    licensesTitle: 'Licences',
    licensesRow: 'Polices, icônes, sons et logiciels',
  },
  lock: {
    title: 'Sécurité enfant',
    on: 'Activée',
    off: 'Désactivée',
    onTitle: 'Sécurité enfant activée',
    offTitle: 'Sécurité enfant désactivée',
    offMessage: 'Elle fait partie du téléphone : c’est donc à toi de l’activer, en trois étapes.',
    step: 'Étape {{number}}',
    ios: {
      steps: {
        step1: 'Ouvre Réglages, puis Accessibilité, puis Accès guidé.',
        step2: 'Active Accès guidé et définis un code.',
        step3:
          'De retour dans cette app, appuie trois fois sur le bouton latéral et touche Démarrer.',
      },
      unlock: 'Pour la désactiver, appuie trois fois sur le bouton latéral et saisis ton code.',
      warning:
        'L’Accès guidé bloque les appels d’urgence et la détection des accidents. Ne l’utilise pas sur le seul téléphone de la personne qui conduit.',
    },
    android: {
      steps: {
        step1: 'Ouvre les Paramètres et cherche « épingler ».',
        step2: 'Active l’épinglage d’application.',
        step3: 'Ouvre les applis récentes, touche l’icône de cette app et choisis Épingler.',
      },
      unlock:
        'Pour la désactiver, balaie vers le haut sans relâcher, ou maintiens Retour et Aperçu en même temps.',
      warning:
        'Il faut désépingler l’app avant de passer un appel d’urgence. N’utilise pas l’épinglage sur le seul téléphone de la personne qui conduit.',
    },
    unlockTitle: 'Après le trajet',
    warningTitle: 'Garde un téléphone libre pour les urgences',
  },
};

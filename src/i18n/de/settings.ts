import type { settings as englishSettings } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof englishSettings> = {
  title: 'Einstellungen',
  delete: 'Löschen',
  sections: {
    puzzle: 'Puzzle',
    background: 'Hintergrund',
    voice: 'Stimme',
    sound: 'Ton',
    trips: 'Fahrten',
    privacy: 'Datenschutz',
  },
  chooser: {
    titles: { puzzle: 'Welches Puzzle?', voice: 'Welche Stimme?', background: 'Welche Aussicht?' },
    done: 'Fertig',
  },
  photos: {
    label: 'Dein Foto {{number}}',
    add: 'Foto hinzufügen',
    opening: 'Wird geöffnet …',
    delete: 'Dieses Foto löschen',
    deleteTitle: 'Dieses Foto löschen?',
    deleteMessage: 'Das Original bleibt in deinen Fotos.',
    problems: {
      limitReached: {
        title: 'Schon {{max}} Fotos',
        message: 'Tippe auf ein Foto und lösche es, um Platz für ein neues zu machen.',
      },
      unreadable: {
        title: 'Das Foto lässt sich nicht öffnen',
        message: 'Vielleicht ist es beschädigt oder noch nicht geladen. Bitte nimm ein anderes.',
      },
      tooSmall: {
        title: 'Das Foto ist zu klein',
        message: 'Als Puzzle wäre es unscharf. Bitte nimm ein größeres.',
      },
    },
  },
  crop: {
    title: 'Dein Foto',
    frame: 'Der Ausschnitt, aus dem das Puzzle wird',
    hint: 'Verschiebe und zoome, bis alle Gesichter passen.',
    zoom: 'Zoom',
    move: {
      left: 'Foto nach links schieben',
      up: 'Foto nach oben schieben',
      down: 'Foto nach unten schieben',
      right: 'Foto nach rechts schieben',
    },
    save: 'Foto verwenden',
    saving: 'Wird gespeichert …',
    failed:
      'Das Foto wurde nicht gespeichert. Mach Platz auf dem Handy oder nimm ein anderes Foto.',
  },
  voices: {
    recordTitle: 'Eigene Stimme aufnehmen',
    recordMessage: 'Nichts beruhigt so gut wie du.',
    recordedCount: '{{recorded}} von {{total}} Ansagen aufgenommen',
    languageTitle: 'Hase und Bär sprechen Englisch',
    languageMessage:
      'Dieses Handy hat keine Offline-Stimme für deine Sprache. Du kannst aber deine eigene aufnehmen.',
  },
  sound: {
    voice: 'Ansagen',
    music: 'Musik',
    volume: 'Musiklautstärke',
    playMusic: 'Musik anhören',
    stopMusic: 'Musik stoppen',
  },
  trips: {
    distance: 'Entfernung',
    units: { km: 'km', mi: 'mi' },
    unitNames: { km: 'Kilometer', mi: 'Meilen' },
  },
  history: {
    clear: 'Suchverlauf löschen',
    title: 'Suchverlauf',
    empty: 'Nichts zu löschen',
    count_one: '{{count}} Suche',
    count_other: '{{count}} Suchen',
    confirmTitle: 'Suchverlauf löschen?',
    confirmMessage: 'Deine gespeicherten Orte bleiben.',
    confirm: 'Löschen',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    confirmTitle: 'Alles löschen?',
    confirmMessage:
      'Alle Sammelkarten, Orte, Fotos, Aufnahmen und Einstellungen werden endgültig gelöscht. Eine laufende Fahrt endet.',
    confirm: 'Alles löschen',
    done: 'Alles wurde gelöscht.',
    failed: 'Einige Daten ließen sich nicht löschen. Bitte versuch es noch mal.',
  },
  recorder: {
    title: 'Deine Stimme',
    intro: 'Nimm vier kurze Ansagen auf!',
    privacy: 'Die Aufnahmen bleiben auf diesem Handy.',
    slots: {
      start: { name: 'Abfahrt', suggestion: '„Los geht’s! Schau, wie das Puzzle wächst.“' },
      progress: { name: 'Neues Teil', suggestion: '„Ein neues Teil! Wir kommen näher.“' },
      almostThere: { name: 'Fast da', suggestion: '„Gleich geschafft. Du machst das toll!“' },
      arrived: { name: 'Ankunft', suggestion: '„Wir sind da! Dreh deine Karte um.“' },
    },
    suggestionLabel: 'Sag zum Beispiel',
    empty: 'Die App-Stimme spricht',
    recorded: 'Aufgenommen · {{seconds}} s',
    ready: 'Tippen und sprechen, bis zu {{max}} s',
    recording: 'Aufnahme · {{seconds}} von {{max}} s',
    open: 'Aufnehmen: {{slot}}',
    openAgain: 'Neu aufnehmen: {{slot}}',
    start: 'Aufnahme starten',
    stop: 'Stoppen und speichern',
    cancel: 'Aufnahme abbrechen',
    play: 'Abspielen: {{slot}}',
    stopPlaying: 'Wiedergabe stoppen: {{slot}}',
    delete: 'Löschen: {{slot}}',
    deleteTitle: 'Diese Ansage löschen?',
    deleteMessage: 'Bei „{{slot}}“ spricht dann wieder die App-Stimme.',
    failed: 'Die Aufnahme hat nicht geklappt, alles bleibt wie vorher. Bitte versuch es noch mal.',
    tooShort: 'Das war sehr kurz. Tippe, sprich und tippe dann noch mal.',
    unreadable: 'Die Aufnahme lässt sich nicht abspielen. Bitte nimm sie neu auf.',
    deniedTitle: 'Das Mikrofon ist aus',
    deniedMessage:
      'Die App-Stimmen gehen trotzdem. Für eigene Aufnahmen erlaube das Mikrofon in den Handy-Einstellungen.',
  },
  places: {
    title: 'Gespeicherte Orte',
    favorites: 'Favoriten',
    favoritesNote: 'Bleiben immer',
    recent: 'Zuletzt',
    recentNote: 'Bis zu {{max}} Orte',
    emptyTitle: 'Noch keine Orte',
    emptyMessage:
      'Hier sammeln sich deine Ziele. Speichere dein Zuhause, dann ist der Rückweg schnell gewählt.',
    addFavorite: 'Zu Favoriten hinzufügen',
    removeFavorite: 'Aus Favoriten entfernen',
    limitTitle: 'Schon {{max}} Favoriten',
    limitMessage: 'Entferne einen, um Platz für einen neuen zu machen.',
    rename: 'Umbenennen',
    nameLabel: 'Name des Ortes',
    nameMissing: 'Gib einen Namen ein.',
    save: 'Speichern',
    deleteTitle: 'Diesen Ort löschen?',
    deleteConfirm: 'Ort löschen',
    deleteMessage: '„{{name}}“ verschwindet aus der Liste. Die Sammelkarten bleiben.',
  },
  home: {
    label: 'Zuhause',
    save: 'Hier ist mein Zuhause',
    locating: 'Standort wird gesucht …',
    saved: 'Dieser Ort ist jetzt dein Zuhause.',
    replaceTitle: 'Zuhause hierher verlegen?',
    replaceMessage: 'Dieser Ort ersetzt dein bisher gespeichertes Zuhause.',
    replace: 'Zuhause verlegen',
    problems: {
      denied: {
        title: 'Der Standort ist aus',
        message: 'Erlaube den Standort in den Handy-Einstellungen, um diesen Ort zu speichern.',
      },
      approximate: {
        title: 'Dein Standort ist ungenau',
        message:
          'Erlaube den genauen Standort in den Handy-Einstellungen, um diesen Ort zu speichern.',
      },
      noFix: {
        title: 'Standort nicht gefunden',
        message: 'Das GPS-Signal ist zu schwach. Versuch es draußen oder am Fenster noch mal.',
      },
    },
  },
  about: {
    title: 'Über die App',
    rowDetail: 'Datenschutz und Lizenzen',
    privacyTitle: 'Für Familien gemacht',
    privacyMessage: 'Kein Konto, keine Werbung, kein Tracking.',
    facts: {
      device: {
        title: 'Bleibt auf diesem Handy',
        message:
          'Orte, Suchen, Fotos, Aufnahmen und Sammelkarten werden hier gespeichert und landen in keinem Cloud-Backup.',
      },
      server: {
        title: 'Geht an unseren Server',
        message:
          'Deine Suchbegriffe, dein Standort und dein Ziel gehen an unseren eigenen Server, um Orte und Fahrzeiten zu finden. Sie gehen nirgendwo sonst hin und werden nicht mit dir verknüpft.',
      },
      location: {
        title: 'Nur während der Nutzung',
        message: 'Die App fragt deinen Standort nie im Hintergrund ab.',
      },
    },
    mapTitle: 'Kartendaten',
    mapLicense: 'Open Database License, openstreetmap.org/\u200Bcopyright',
    licensesTitle: 'Lizenzen',
    licensesRow: 'Schriften, Symbole, Töne und Software',
  },
  lock: {
    title: 'Kindersicherung',
    on: 'An',
    off: 'Aus',
    onTitle: 'Die Kindersicherung ist an',
    offTitle: 'Die Kindersicherung ist aus',
    offMessage:
      'Sie gehört zum Handy, darum kannst nur du sie einschalten. Das geht in drei Schritten.',
    step: 'Schritt {{number}}',
    ios: {
      steps: {
        step1: 'Öffne „Einstellungen“, dann „Bedienungshilfen“, dann „Geführter Zugriff“.',
        step2: 'Aktiviere „Geführter Zugriff“ und lege einen Code fest.',
        step3: 'Drück hier in der App dreimal die Seitentaste und tippe auf „Starten“.',
      },
      unlock: 'Zum Ausschalten drückst du dreimal die Seitentaste und gibst deinen Code ein.',
      warning:
        '„Geführter Zugriff“ blockiert Notrufe und die Unfallerkennung. Nutze ihn nicht auf dem einzigen Handy der Person am Steuer.',
    },
    android: {
      steps: {
        step1: 'Öffne die Einstellungen und suche nach „Fixierung“ oder „anheften“.',
        step2: 'Aktiviere die Bildschirmfixierung.',
        step3: 'Öffne die App-Übersicht, tippe auf das Symbol dieser App und wähle „Fixieren“.',
      },
      unlock:
        'Zum Ausschalten wischst du nach oben und hältst, oder du hältst „Zurück“ und „Übersicht“ zusammen gedrückt.',
      warning:
        'Vor einem Notruf musst du die Fixierung aufheben. Nutze sie nicht auf dem einzigen Handy der Person am Steuer.',
    },
    unlockTitle: 'Nach der Fahrt',
    warningTitle: 'Halte ein Handy für Notfälle frei',
  },
};

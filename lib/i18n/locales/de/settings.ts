export const settings = {
  sections: {
    reminders: "Erinnerungen",
    data: "Deine Daten",
    general: "Allgemein",
  },
  signedInAs: "Angemeldet als {{email}}",
  version: "Rollcue {{version}}",
  keepOpen: "Lass Rollcue geöffnet, bis alles fertig ist.",
  reminders: {
    notifications: "Mitteilungen",
    exactAlarms: "Exakte Alarme",
    on: "An",
    off: "Aus",
    notificationsOff: "Erinnerungen nur in der App.",
    exactAlarmsOff: "Erinnerungen sind evtl. verspätet.",
  },
  language: {
    title: "Sprache",
    system: "Wie auf dem Handy",
  },
  backup: {
    create: "Backup erstellen",
    progress: "Backup wird erstellt",
    footnote:
      "Deine Listen und Fotos liegen nur auf diesem Handy. Ein Backup ist eine Datei, die du überall ablegen und auf einem anderen Handy wiederherstellen kannst.",
    unreadableList:
      "Eine gespeicherte Liste ist nicht lesbar. Importiere die Daten dieses Profils erneut und erstelle dann das Backup.",
  },
  restore: {
    action: "Backup wiederherstellen",
    checking: "Backup wird geprüft",
    title: "Backup wiederherstellen?",
    createdAt: "Erstellt am {{date}} um {{time}}",
    currentColumn: "Jetzt",
    backupColumn: "Backup",
    warning:
      "Das ersetzt alle deine Rollcue-Daten auf diesem Handy. Was nicht im Backup ist, wird gelöscht.",
    confirm: "Wiederherstellen",
    replace: "Meine Daten ersetzen",
    progress: "Backup wird wiederhergestellt",
    done: "Backup wiederhergestellt.",
    failed: "Nichts wiederhergestellt",
    chooseFile: "Datei auswählen",
    errors: {
      unrecognized:
        "Diese Datei ist kein vollständiges Rollcue-Backup. Suche eine ZIP-Datei, deren Name mit „rollcue-backup“ beginnt.",
      damaged:
        "Dieses Backup ist beschädigt. Versuche eine andere Kopie oder ein älteres Backup. Deine Daten sind unverändert.",
      newerVersion:
        "Dieses Backup stammt aus einer neueren Rollcue-Version. Aktualisiere die App und versuche es erneut.",
    },
  },
  counts: {
    profiles: "Profile",
    imports: "Importe",
    queuedPosts: "Geplant",
    postedPosts: "Gepostet",
  },
  signOut: {
    action: "Abmelden",
    title: "Abmelden?",
    confirm: "Ja, abmelden",
    message:
      "Deine Profile, Listen und Fotos bleiben auf diesem Handy. Erinnerungen pausieren, bis du dich wieder mit derselben E-Mail-Adresse anmeldest.",
  },
  deleteData: {
    action: "Alle Daten löschen",
    title: "Alle Daten löschen?",
    message:
      "Das löscht deine Profile, Listen, geplanten Fotos und Erinnerungen von diesem Handy und meldet dich ab. Nur ein Backup bringt sie zurück. Instagram ist nicht betroffen.",
    confirm: "Alles löschen",
  },
  deleteAccount: {
    action: "Rollcue-Konto löschen",
    title: "Dein Rollcue-Konto löschen?",
    message:
      "Das entfernt {{email}} von unserem Server und löscht alle deine Daten von diesem Handy. Es lässt sich nicht rückgängig machen. Instagram ist nicht betroffen.",
    confirm: "Mein Konto löschen",
    unreachable:
      "Zum Löschen deines Kontos brauchst du Internet. Prüfe die Verbindung und versuche es erneut.",
    codeTitle: "Bestätige, dass du es bist",
    codeMessage:
      "Deine Anmeldung ist abgelaufen. Mit der Eingabe des neuen Codes löschst du dein Konto und alle Daten.",
  },
  storedData: {
    title: "Was wo gespeichert ist",
    introduction: "Rollcue arbeitet auf deinem Handy. Online geht es nur für deine Anmeldung.",
    phone: {
      title: "Auf diesem Handy",
      message:
        "Deine Profile, Follower-Listen, Fotos, Bildtexte und Erinnerungen. Wer sich hier sonst anmeldet, sieht nichts davon.",
    },
    server: {
      title: "Auf unserem Server",
      message:
        "Deine E-Mail-Adresse, das Datum deiner Registrierung sowie aktuelle Anmeldungen und Codes. „Rollcue-Konto löschen“ entfernt dein Konto dort.",
    },
    backups: {
      title: "In Backups",
      message:
        "Eine Backup-Datei enthält deine Daten, aber nicht deine Anmeldung. Sie ist nicht verschlüsselt, also bewahre sie privat auf. Auch das iCloud- oder Google-Backup deines Handys kann deine Daten enthalten.",
    },
    nowhere: {
      title: "Nirgends",
      message:
        "Dein Instagram-Passwort: Rollcue fragt nie danach. Es gibt keine Werbung und kein Tracking.",
    },
  },
  recovery: {
    unreadable: {
      title: "Deine Daten lassen sich nicht öffnen",
      message:
        "Rollcue konnte gespeicherte Daten nicht lesen. Nichts wurde geändert oder gelöscht. Ein Neustart des Handys kann helfen.",
    },
    newerVersion: {
      title: "Bitte aktualisiere Rollcue",
      message:
        "Eine neuere Rollcue-Version hat deine Daten gespeichert. Sie sind noch da und öffnen sich nach dem Update.",
    },
    otherOptions: "Weitere Optionen",
    signInAgain: "Ab- und wieder Anmelden behält deine Daten und kann das Problem lösen.",
  },
} as const;

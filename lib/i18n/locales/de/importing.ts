export const importing = {
  title: "Daten importieren",
  chooseFiles: "Dateien auswählen",
  later: "Später weitermachen",
  privacy: "Deine Dateien werden auf diesem Handy gelesen und nie hochgeladen.",
  steps: {
    request: {
      title: "Export anfordern",
      message:
        "Tippe in Instagram auf „Export erstellen“, wähle @{{handle}} und dann „Auf Gerät exportieren“.",
      action: "Exportseite öffnen",
    },
    settings: {
      title: "Drei Einstellungen ändern",
      message: "Mit den Voreinstellungen fehlen ältere Follower, und die Datei wird zu groß.",
    },
    download: {
      title: "Mit der ZIP-Datei zurückkommen",
      message:
        "Instagram braucht Minuten bis Stunden, du musst nicht warten. Lade die ZIP-Datei innerhalb von vier Tagen herunter und tippe dann unter Konten auf Importieren.",
    },
  },
  settings: {
    information: {
      label: "Informationen",
      value: "Nur „Follower und Gefolgt“",
    },
    dateRange: {
      label: "Zeitraum",
      value: "Gesamte Zeit",
    },
    format: {
      label: "Format",
      value: "JSON",
    },
  },
  reading: {
    title: "Export wird gelesen",
    message: "Nichts ändert sich, bis du bestätigst.",
  },
  preview: {
    title: "Import prüfen",
    previousCount: "Vorher: {{value}}",
    details: "Details",
    oldest: "Frühestes Datum",
    newest: "Neuestes Datum",
    noDate: "Unbekannt",
    exported: "Exportiert am",
    pendingActions: "Vorgemerkte Aktionen entfallen",
    pendingActionsHint: "Der Export ersetzt die Änderungen, die du markiert hast.",
    firstImport: "Deine Listen werden nur auf diesem Handy gespeichert.",
    replacement:
      "Das ersetzt die Listen, die du am {{date}} importiert hast. Deine geplanten Fotos bleiben erhalten.",
    confirm: "Import bestätigen",
    discard: "Andere Dateien auswählen",
  },
  warnings: {
    empty_list: {
      title: "Eine Liste ist leer",
      message:
        "Bei einem neuen Profil ist das normal. Fordere den Export sonst mit dem Zeitraum „Gesamte Zeit“ neu an.",
    },
    partial_date_range: {
      title: "Ältere Follower fehlen vielleicht",
      message:
        "Der Export scheint höchstens ein Jahr zu umfassen. Wer dir folgt, kann deshalb unter Nicht-Follower stehen. Fordere ihn mit „Gesamte Zeit“ neu an, bevor du jemandem entfolgst.",
    },
    skipped_entries: {
      title: "Einige Einträge wurden ausgelassen",
      message:
        "Es sind gelöschte Konten oder solche ohne Benutzernamen. Die Zahlen können etwas niedriger sein als in Instagram. Du kannst fortfahren.",
    },
    lowRetention: {
      title: "Die meisten bisherigen Follower fehlen",
      message:
        "Der Export enthält {{retainedCount, number}} von bisher {{previousCount, number}}. Prüfe, ob er zu @{{handle}} gehört und „Gesamte Zeit“ umfasst.",
    },
    fullLastShard: {
      title: "Es gibt vielleicht weitere Follower-Dateien",
      message:
        "Instagram teilt lange Listen in nummerierte Dateien auf, und deine letzte ist voll. Wähle alle aus oder die ZIP-Datei.",
    },
    olderExport: {
      title: "Der Export ist älter als deine Listen",
      message:
        "Du hast schon einen neueren importiert. Prüfe, ob du den letzten Download gewählt hast.",
    },
  },
  missing: {
    missing_followers: "Die Follower-Liste fehlt",
    missing_following: "Die Gefolgt-Liste fehlt",
    missing_shard: "Ein Teil einer Liste fehlt",
    message:
      "Füge {{fileName}} aus demselben Export hinzu. Deine bisherige Auswahl bleibt erhalten.",
    files: "Dateien",
    badge: "Fehlt",
    footnote:
      "Sieh im entpackten Export im Ordner followers_and_following nach. Gibt es mehrere Follower-Dateien, füge alle hinzu.",
    add: "Dateien hinzufügen",
    clear: "Neu beginnen",
  },
  mismatch: {
    title: "Export eines anderen Profils",
    knownProfile: "Er gehört zu @{{ownerHandle}}, nicht zu @{{handle}}.",
    unknownProfile:
      "Er gehört zu @{{ownerHandle}}, nicht zu @{{handle}}. Wähle eine andere Datei oder ändere den Benutzernamen, falls er neu ist.",
    resolved: "Der Benutzername passt jetzt zum Export.",
    retry: "Für @{{ownerHandle}} importieren",
    edit: "Benutzernamen ändern",
  },
  errors: {
    file_too_large: {
      title: "Datei zu groß",
      message:
        "{{fileName}} ist größer als {{limit}} MB. Exportiere nur „Follower und Gefolgt“ oder entpacke den Export und wähle die Dateien followers und following.",
    },
    totalTooLarge:
      "Zusammen sind die Listen größer als {{limit}} MB, etwa eine Million Follower. Wähle jede Datei nur einmal und aus nur einem Export.",
    empty_file: {
      title: "Leere Datei",
      message:
        "{{fileName}} hat keinen Inhalt. Lade den Export noch einmal von Instagram herunter.",
    },
    unreadable_file: {
      title: "Datei lässt sich nicht öffnen",
      message: "Speichere {{fileName}} auf diesem Handy und wähle die Datei dann erneut.",
    },
    unrecognized_file: {
      title: "Unbekannte Datei",
      message:
        "{{fileName}} ist beschädigt oder nicht von Instagram. Lade den Export erneut herunter und wähle die neue ZIP-Datei.",
    },
    notAnExport:
      "Wähle die ZIP-Datei von Instagram oder die Dateien followers und following daraus, unter ihrem ursprünglichen Namen.",
    conflicting_lists: {
      title: "Dateien aus verschiedenen Exporten",
      message:
        "Du hast zwei verschiedene Fassungen von {{fileName}} gewählt. Wähle nur die Dateien deines neuesten Exports.",
    },
    differentDates:
      "Diese ZIP-Dateien stammen von verschiedenen Tagen. Wähle nur die Dateien deines neuesten Exports.",
    noLists: {
      title: "Keine Listen in diesem Export",
      message:
        "Besteht er aus mehreren Teilen, wähle alle aus. Fordere ihn sonst mit „Follower und Gefolgt“ neu an.",
    },
  },
};

export const editor = {
  title: {
    new: "Neuer Beitrag",
    copy: "Beitrag kopieren",
  },
  profile: "Profil",
  saved: "Für @{{handle}} gespeichert: {{date}}, {{time}}",
  photo: {
    promptTitle: "Foto hinzufügen",
    promptMessage: "Es bleibt auf deinem Handy, bis du es postest.",
    library: "Galerie",
    camera: "Kamera",
    crop: "Zuschnitt",
    preview: "Foto, zugeschnitten auf {{aspect}}",
  },
  crop: {
    title: "Zuschneiden",
    hint: "Ziehen oder mit zwei Fingern zoomen.",
    aspect: "Format",
    zoomIn: "Vergrößern",
    zoomOut: "Verkleinern",
    left: "Rahmen nach links",
    right: "Rahmen nach rechts",
    up: "Rahmen nach oben",
    down: "Rahmen nach unten",
  },
  caption: {
    label: "Bildtext",
    placeholder: "Bildtext schreiben…",
    restored: "Rollcue wurde vor dem Speichern beendet. Dein Bildtext ist wieder da.",
    hashtagWarning:
      "Das sind {{hashtagCount}} Hashtags. Instagram akzeptiert womöglich nur {{limit}}.",
  },
  time: {
    label: "Erinnerung",
    quickChoices: "Nächste freie Zeiten",
    date: "Datum",
    time: "Uhrzeit",
    tomorrow: "Morgen",
    summary: "{{date}} um {{time}}, {{distance}}",
    clockChange:
      "Dazwischen wird die Uhr umgestellt. Dies ist die Ortszeit an dem Tag ({{offset}}).",
  },
  copySavesFirst: "Speichert zuerst deine Änderungen.",
  denied: {
    camera: {
      title: "Kein Zugriff auf die Kamera",
      message:
        "Erlaube die Kamera in den Einstellungen deines Handys oder wähle ein Foto aus der Galerie.",
    },
    library: {
      title: "Kein Zugriff auf Fotos",
      message:
        "Erlaube den Zugriff auf Fotos in den Einstellungen deines Handys, um eines auszuwählen.",
    },
  },
  noProfile: {
    title: "Füge zuerst ein Profil hinzu",
    message: "Jeder Beitrag gehört zu einem deiner Instagram-Profile.",
  },
  errors: {
    photoRequired: "Füge ein Foto hinzu, um den Beitrag zu speichern.",
    photoUnreadable: "Dieses Foto ist nicht lesbar. Wähle ein anderes.",
    photosSkipped_one: "{{count, number}} Foto ist nicht lesbar und wurde ausgelassen.",
    photosSkipped_other: "{{count, number}} Fotos sind nicht lesbar und wurden ausgelassen.",
    sourceFailed: {
      camera:
        "Das Foto konnte nicht aufgenommen werden. Prüfe die Berechtigungen von Rollcue und den freien Speicher.",
      library:
        "Laden aus der Galerie fehlgeschlagen. Ein Foto in der Cloud braucht eine Verbindung.",
    },
  },
};

export const common = {
  appName: "Rollcue",
  back: "Zurück",
  cancel: "Abbrechen",
  clearSearch: "Suche löschen",
  close: "Schließen",
  delete: "Löschen",
  done: "Fertig",
  loading: "Wird geladen",
  openSystemSettings: "Einstellungen öffnen",
  save: "Speichern",
  tryAgain: "Erneut versuchen",
  undo: "Rückgängig",
  tabs: {
    accounts: "Konten",
    lists: "Listen",
    queue: "Planung",
    settings: "Einstellungen",
  },
  discard: {
    title: "Änderungen verwerfen?",
    message: "Deine Eingaben wurden noch nicht gespeichert.",
    confirm: "Verwerfen",
    cancel: "Weiter bearbeiten",
  },
  crash: {
    title: "Etwas ist schiefgelaufen",
    message: "Rollcue hatte ein Problem. Deine Profile und geplanten Fotos sind sicher.",
  },
  notFound: {
    title: "Hier ist nichts",
    message: "Diese Seite gibt es nicht, oder ihr Inhalt wurde gelöscht.",
    action: "Zurück zu Rollcue",
  },
  errors: {
    storageWrite:
      "Speichern fehlgeschlagen. Gib Speicher auf deinem Handy frei und versuche es erneut.",
    storageRead: "Einige gespeicherte Daten waren nicht lesbar. Es wurde nichts geändert.",
    unexpected: "Etwas ist schiefgelaufen. Bitte versuche es erneut.",
  },
};

export const insights = {
  title: "Statistik",
  followers: "Follower",
  trend: {
    more: "{{difference}} mehr als am {{date}}",
    fewer: "{{difference}} weniger als am {{date}}",
    same: "So viele wie am {{date}}",
  },
  followerCount_one: "{{count, number}} Follower",
  followerCount_other: "{{count, number}} Follower",
  barLabel: "{{name}}: {{value}}",
  split: {
    title: "Deine Kontakte",
    barLabel: "{{name}}: {{value}}, {{percent}}",
  },
  followBack: {
    title: "Zurückfolge-Quote",
    detail: "{{mutual}} von {{follows}}, denen du folgst",
    none: "Du folgst noch niemandem.",
  },
  months: {
    title: "Aktuelle Follower nach Startmonat",
    footnote:
      "Zählt nur Personen, die dir noch folgen, und ist daher nicht deine frühere Followerzahl.",
    undated_one: "{{count, number}} Follower hat kein Datum.",
    undated_other: "{{count, number}} Follower haben kein Datum.",
    empty: "Dieser Export enthält keine Folgedaten.",
  },
  imports: {
    title: "Follower pro Import",
    first:
      "Das ist dein erster Import. Importiere in ein paar Wochen erneut, um den Verlauf zu sehen.",
    partial: "{{date}} (unvollständig)",
  },
  changes: {
    title: "Änderungen",
    label: "Änderungen: {{gained}} neu, {{lost}} nicht mehr unter deinen Followern",
    lost: "Nicht mehr unter deinen Followern",
    gained: "Neue Follower",
    lostNote: "Ein umbenanntes oder deaktiviertes Konto sieht genauso aus wie ein Entfolgen.",
    gainedNote: "Ein umbenanntes oder reaktiviertes Konto sieht aus wie ein neuer Follower.",
    partialRange:
      "In einem Export fehlen ältere Follower. Verglichen wird nur die Zeit, die beide abdecken.",
    followedOn: "Gefolgt am {{date}}",
    none: {
      lost: "Niemand ist gegangen",
      gained: "Keine neuen Follower",
      message: "Importiere später erneut, um Änderungen zu sehen.",
    },
    emptyTitle: "Noch nichts zu vergleichen",
    emptyMessage:
      "Importiere einen neueren Export, um zu sehen, wer neu ist und wer nicht mehr unter deinen Followern ist.",
  },
  review: {
    action: "Durchgehen",
    progress: "{{position}} von {{total}}",
    progressLabel: "Fortschritt",
    undo: "Letzten Schritt rückgängig machen",
    since: {
      nonFollowers: "Du folgst seit {{date}}",
      fans: "Follower seit {{date}}",
    },
    keepFan: "Fan lassen",
    skip: "Auslassen",
    unavailable: "Profil nicht verfügbar",
    doneTitle: "Alle durchgesehen",
    doneMessage: "In „{{list}}“ ist niemand mehr offen.",
    skipped: "Ausgelassen",
    reviewSkipped: "Ausgelassene durchgehen",
    backToLists: "Zurück zu den Listen",
  },
  search: {
    title: "In allen Profilen suchen",
    label: "Benutzername",
    startTitle: "Jemanden nachschlagen",
    startMessage:
      "Gib einen Benutzernamen ein, um die Verbindung zu jedem deiner Profile zu sehen.",
    importFirst:
      "Importiere zuerst die Daten eines Profils. Dann kannst du hier seine Listen durchsuchen.",
    noResults: "Keine deiner importierten Listen enthält einen Namen mit „{{query}}“.",
    limited: "Du siehst die ersten {{limit}} Personen. Tippe weiter, um die Suche einzugrenzen.",
    someUnreadable: "Die Listen mancher Profile sind nicht lesbar. Importiere sie erneut.",
    statuses: {
      mutual: "Gegenseitig",
      fan: "Fan",
      nonFollower: "Nicht-Follower",
      none: "Kein Kontakt",
      noData: "Keine Daten",
      searching: "Suche …",
      unreadable: "Nicht lesbar",
    },
  },
};

export const auth = {
  purpose: "Sieh für jedes Profil, wer zurückfolgt.\nPoste deine Fotos zur richtigen Zeit.",
  emailLabel: "E-Mail",
  emailPlaceholder: "du@example.com",
  sendCode: "Code senden",
  haveCode: "Ich habe schon einen Code",
  privacyNote: "Wir mailen dir einen Einmalcode. Rollcue fragt nie nach deinem Instagram-Passwort.",
  codeTitle: "Gib deinen Code ein",
  codeSentTo: "Gesendet an {{email}}",
  codeLabel: "6-stelliger Code",
  verify: "Bestätigen",
  changeEmail: "Andere E-Mail",
  resend: "Neu senden",
  resendIn: "Neu senden in {{time}}",
  errors: {
    invalidEmail: "Gib eine Adresse wie du@example.com ein.",
    invalidCode: "Code ungültig. Prüfe die neueste E-Mail oder sende den Code neu.",
    offline: "Du bist offline. Zum Anmelden brauchst du Internet.",
    unreachable: "Der Rollcue-Server ist nicht erreichbar. Zum Anmelden brauchst du Internet.",
    timeout: "Der Server hat zu lange nicht geantwortet.",
    server_error: "Unser Server konnte das gerade nicht bearbeiten.",
    waitSeconds_one:
      "Zu viele Versuche. Warte {{count, number}} Sekunde und versuche es dann erneut.",
    waitSeconds_other:
      "Zu viele Versuche. Warte {{count, number}} Sekunden und versuche es dann erneut.",
    waitMinutes_one:
      "Zu viele Versuche. Warte {{count, number}} Minute und versuche es dann erneut.",
    waitMinutes_other:
      "Zu viele Versuche. Warte {{count, number}} Minuten und versuche es dann erneut.",
    waitHours_one: "Zu viele Versuche. Warte {{count, number}} Stunde und versuche es dann erneut.",
    waitHours_other:
      "Zu viele Versuche. Warte {{count, number}} Stunden und versuche es dann erneut.",
  },
};

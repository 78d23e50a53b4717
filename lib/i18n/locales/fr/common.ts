export const common = {
  appName: "Rollcue",
  back: "Retour",
  cancel: "Annuler",
  clearSearch: "Effacer la recherche",
  close: "Fermer",
  delete: "Supprimer",
  done: "Terminé",
  loading: "Chargement",
  openSystemSettings: "Ouvrir les réglages",
  save: "Enregistrer",
  tryAgain: "Réessayer",
  undo: "Annuler",
  tabs: {
    accounts: "Comptes",
    lists: "Listes",
    queue: "File",
    settings: "Réglages",
  },
  discard: {
    title: "Abandonner les modifications ?",
    message: "Ce que vous avez saisi ici n’a pas été enregistré.",
    confirm: "Abandonner",
    cancel: "Continuer à modifier",
  },
  crash: {
    title: "Un problème est survenu",
    message:
      "Rollcue a rencontré un problème. Vos profils et les photos de votre file sont intacts.",
  },
  notFound: {
    title: "Rien ici",
    message: "Cette page n’existe pas, ou son contenu a été supprimé.",
    action: "Retour à Rollcue",
  },
  errors: {
    storageWrite:
      "Enregistrement impossible. Libérez de l’espace sur votre téléphone et réessayez.",
    storageRead: "Certaines données enregistrées sont illisibles. Rien n’a été modifié.",
    unexpected: "Un problème est survenu. Veuillez réessayer.",
  },
};

export const settings = {
  sections: {
    reminders: "Rappels",
    data: "Vos données",
    general: "Général",
  },
  signedInAs: "Session ouverte avec {{email}}",
  version: "Rollcue {{version}}",
  keepOpen: "Gardez Rollcue ouvert jusqu’à la fin.",
  reminders: {
    notifications: "Notifications",
    exactAlarms: "Alarmes exactes",
    on: "Oui",
    off: "Non",
    notificationsOff: "Les rappels restent dans l’app.",
    exactAlarmsOff: "Les rappels peuvent tarder.",
  },
  language: {
    title: "Langue",
    system: "Comme le téléphone",
  },
  backup: {
    create: "Créer une sauvegarde",
    progress: "Création de la sauvegarde",
    footnote:
      "Vos listes et photos ne sont que sur ce téléphone. La sauvegarde est un seul fichier, à conserver où vous voulez et à restaurer sur un autre téléphone.",
    unreadableList:
      "Une liste enregistrée est illisible. Réimportez les données de ce profil, puis créez la sauvegarde.",
  },
  restore: {
    action: "Restaurer une sauvegarde",
    checking: "Vérification de la sauvegarde",
    title: "Restaurer cette sauvegarde ?",
    createdAt: "Créée le {{date}} à {{time}}",
    currentColumn: "Actuel",
    backupColumn: "Copie",
    warning:
      "Toutes vos données Rollcue sur ce téléphone seront remplacées. Ce qui n’est pas dans la sauvegarde sera supprimé.",
    confirm: "Restaurer",
    replace: "Remplacer mes données",
    progress: "Restauration en cours",
    done: "Sauvegarde restaurée.",
    failed: "Rien n’a été restauré",
    chooseFile: "Choisir un fichier",
    errors: {
      unrecognized:
        "Ce fichier n’est pas une sauvegarde Rollcue complète. Cherchez un fichier ZIP dont le nom commence par « rollcue-backup ».",
      damaged:
        "Cette sauvegarde est endommagée. Essayez une autre copie ou une sauvegarde antérieure. Vos données sont inchangées.",
      newerVersion:
        "Cette sauvegarde vient d’une version plus récente de Rollcue. Mettez l’app à jour, puis réessayez.",
    },
  },
  counts: {
    profiles: "Profils",
    imports: "Imports",
    queuedPosts: "En file",
    postedPosts: "Publiées",
  },
  signOut: {
    action: "Se déconnecter",
    title: "Se déconnecter ?",
    confirm: "Oui, se déconnecter",
    message:
      "Vos profils, listes et photos restent sur ce téléphone. Les rappels s’arrêtent jusqu’à votre reconnexion avec le même e-mail.",
  },
  deleteData: {
    action: "Supprimer toutes les données",
    title: "Supprimer toutes les données ?",
    message:
      "Vos profils, listes, photos en file et rappels seront effacés de ce téléphone, et votre session sera fermée. Seule une sauvegarde peut les rétablir. Instagram n’est pas concerné.",
    confirm: "Tout supprimer",
  },
  deleteAccount: {
    action: "Supprimer le compte",
    title: "Supprimer votre compte Rollcue ?",
    message:
      "{{email}} sera supprimé de notre serveur, et toutes vos données seront effacées de ce téléphone. C’est irréversible. Instagram n’est pas concerné.",
    confirm: "Supprimer mon compte",
    unreachable:
      "La suppression du compte nécessite le réseau. Vérifiez votre connexion et réessayez.",
    codeTitle: "Confirmez votre identité",
    codeMessage:
      "Votre session a expiré. La saisie du nouveau code supprime votre compte et toutes ses données.",
  },
  storedData: {
    title: "Où sont vos données",
    introduction:
      "Rollcue fonctionne sur votre téléphone. Il n’utilise le réseau que pour votre connexion.",
    phone: {
      title: "Sur ce téléphone",
      message:
        "Vos profils, listes d’abonnés, photos, légendes et rappels. Une autre personne qui se connecte ici n’en voit rien.",
    },
    server: {
      title: "Sur notre serveur",
      message:
        "Votre adresse e-mail, votre date d’inscription, vos sessions et codes en cours. « Supprimer le compte » y efface votre compte.",
    },
    backups: {
      title: "Dans les sauvegardes",
      message:
        "Le fichier de sauvegarde contient vos données, mais pas votre session. Il n’est pas chiffré : gardez-le en lieu sûr. La sauvegarde iCloud ou Google du téléphone peut aussi inclure vos données.",
    },
    nowhere: {
      title: "Nulle part",
      message:
        "Votre mot de passe Instagram : Rollcue ne le demande jamais. Ni publicité, ni suivi.",
    },
  },
  recovery: {
    unreadable: {
      title: "Impossible d’ouvrir vos données",
      message:
        "Rollcue n’a pas pu lire un élément enregistré sur ce téléphone. Rien n’a été modifié ni supprimé. Redémarrer le téléphone peut aider.",
    },
    newerVersion: {
      title: "Mettez Rollcue à jour",
      message:
        "Une version plus récente de Rollcue a enregistré vos données. Elles sont intactes et s’ouvriront après la mise à jour.",
    },
    otherOptions: "Autres options",
    signInAgain:
      "Vous déconnecter puis vous reconnecter conserve vos données et peut régler le problème.",
  },
} as const;

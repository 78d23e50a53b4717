export const importing = {
  title: "Importer des données",
  chooseFiles: "Choisir des fichiers",
  later: "Je reviendrai plus tard",
  privacy: "Vos fichiers sont lus sur ce téléphone et ne sont jamais envoyés.",
  steps: {
    request: {
      title: "Demandez votre export",
      message:
        "Dans Instagram, touchez « Créer un export », choisissez @{{handle}}, puis « Exporter sur l’appareil ».",
      action: "Ouvrir la page d’export",
    },
    settings: {
      title: "Modifiez trois réglages",
      message: "Par défaut, les anciens abonnés sont omis et le fichier est trop lourd.",
    },
    download: {
      title: "Revenez avec le ZIP",
      message:
        "Instagram met de quelques minutes à quelques heures : vous pouvez quitter. Téléchargez le ZIP sous quatre jours, puis touchez Importer dans l’onglet Comptes.",
    },
  },
  settings: {
    information: {
      label: "Informations",
      value: "« Followers et suivi(e)s » seulement",
    },
    dateRange: {
      label: "Période",
      value: "Depuis le début",
    },
    format: {
      label: "Format",
      value: "JSON",
    },
  },
  reading: {
    title: "Lecture de votre export",
    message: "Rien ne change avant votre confirmation.",
  },
  preview: {
    title: "Vérifiez l’import",
    previousCount: "Avant : {{value}}",
    details: "Détails",
    oldest: "Date la plus ancienne",
    newest: "Date la plus récente",
    noDate: "Inconnue",
    exported: "Exporté le",
    pendingActions: "Actions en attente à effacer",
    pendingActionsHint: "L’export remplace les changements que vous avez notés.",
    firstImport: "Vos listes sont enregistrées uniquement sur ce téléphone.",
    replacement:
      "Les listes importées le {{date}} seront remplacées. Vos photos en file restent inchangées.",
    confirm: "Confirmer l’import",
    discard: "Choisir d’autres fichiers",
  },
  warnings: {
    empty_list: {
      title: "Une liste est vide",
      message:
        "C’est normal pour un nouveau profil. Sinon, redemandez l’export avec la période « Depuis le début ».",
    },
    partial_date_range: {
      title: "D’anciens abonnés peuvent manquer",
      message:
        "Cet export semble couvrir un an au plus : des mutuels peuvent figurer dans Non-abonnés. Redemandez-le avec « Depuis le début » avant de ne plus suivre quelqu’un.",
    },
    skipped_entries: {
      title: "Certaines entrées ont été ignorées",
      message:
        "Ce sont des comptes supprimés ou sans nom d’utilisateur : les totaux peuvent être un peu plus bas que dans Instagram. Vous pouvez continuer.",
    },
    lowRetention: {
      title: "La plupart des abonnés précédents manquent",
      message:
        "Cet export en contient {{retainedCount, number}} sur {{previousCount, number}}. Vérifiez qu’il appartient à @{{handle}} et couvre « Depuis le début ».",
    },
    fullLastShard: {
      title: "Il peut y avoir d’autres fichiers d’abonnés",
      message:
        "Instagram répartit les longues listes en fichiers numérotés, et votre dernier est plein. Choisissez-les tous, ou le ZIP.",
    },
    olderExport: {
      title: "Cet export est plus ancien que vos listes",
      message:
        "Vous en avez déjà importé un plus récent. Vérifiez que vous avez choisi le dernier téléchargement.",
    },
  },
  missing: {
    missing_followers: "La liste des abonnés manque",
    missing_following: "La liste des abonnements manque",
    missing_shard: "Une partie d’une liste manque",
    message: "Ajoutez {{fileName}} du même export. Les fichiers choisis sont conservés.",
    files: "Fichiers",
    badge: "Manquant",
    footnote:
      "Dans l’export décompressé, ouvrez le dossier followers_and_following. S’il contient plusieurs fichiers d’abonnés, ajoutez-les tous.",
    add: "Ajouter des fichiers",
    clear: "Recommencer",
  },
  mismatch: {
    title: "Cet export est celui d’un autre profil",
    knownProfile: "Il appartient à @{{ownerHandle}}, pas à @{{handle}}.",
    unknownProfile:
      "Il appartient à @{{ownerHandle}}, pas à @{{handle}}. Choisissez un autre fichier, ou modifiez le nom d’utilisateur s’il a changé.",
    resolved: "Le nom d’utilisateur correspond maintenant à l’export.",
    retry: "Importer pour @{{ownerHandle}}",
    edit: "Modifier le nom d’utilisateur",
  },
  errors: {
    file_too_large: {
      title: "Fichier trop volumineux",
      message:
        "{{fileName}} dépasse {{limit}} Mo. Exportez seulement « Followers et suivi(e)s », ou décompressez l’export et choisissez les fichiers followers et following.",
    },
    totalTooLarge:
      "Ensemble, les listes dépassent {{limit}} Mo, soit environ un million d’abonnés. Choisissez chaque fichier une seule fois, dans un seul export.",
    empty_file: {
      title: "Fichier vide",
      message: "{{fileName}} n’a aucun contenu. Téléchargez à nouveau l’export depuis Instagram.",
    },
    unreadable_file: {
      title: "Impossible d’ouvrir le fichier",
      message: "Enregistrez {{fileName}} sur ce téléphone, puis choisissez-le à nouveau.",
    },
    unrecognized_file: {
      title: "Fichier non reconnu",
      message:
        "{{fileName}} est endommagé ou ne vient pas d’Instagram. Téléchargez à nouveau l’export et choisissez le nouveau ZIP.",
    },
    notAnExport:
      "Choisissez le ZIP d’Instagram, ou les fichiers followers et following qu’il contient, sous leur nom d’origine.",
    conflicting_lists: {
      title: "Fichiers de plusieurs exports",
      message:
        "Vous avez choisi deux versions différentes de {{fileName}}. Choisissez seulement les fichiers de votre dernier export.",
    },
    differentDates:
      "Ces ZIP ont des dates différentes. Choisissez seulement les fichiers de votre dernier export.",
    noLists: {
      title: "Aucune liste dans cet export",
      message:
        "S’il est en plusieurs parties, choisissez-les toutes. Sinon, redemandez-le avec « Followers et suivi(e)s ».",
    },
  },
};

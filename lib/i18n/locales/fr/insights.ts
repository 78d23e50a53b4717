export const insights = {
  title: "Statistiques",
  followers: "Abonnés",
  trend: {
    more: "{{difference}} de plus que le {{date}}",
    fewer: "{{difference}} de moins que le {{date}}",
    same: "Autant que le {{date}}",
  },
  followerCount_one: "{{count, number}} abonné",
  followerCount_many: "{{count, number}} d’abonnés",
  followerCount_other: "{{count, number}} abonnés",
  barLabel: "{{name}} : {{value}}",
  split: {
    title: "Votre communauté",
    barLabel: "{{name}} : {{value}}, {{percent}}",
  },
  followBack: {
    title: "Taux de suivi en retour",
    detail: "{{mutual}} sur vos {{follows}} abonnements",
    none: "Vous ne suivez encore personne.",
  },
  months: {
    title: "Abonnés actuels par mois d’abonnement",
    footnote:
      "Seules les personnes qui vous suivent encore sont comptées : ce n’est pas votre nombre d’abonnés passé.",
    undated_one: "{{count, number}} abonné n’a pas de date.",
    undated_many: "{{count, number}} d’abonnés n’ont pas de date.",
    undated_other: "{{count, number}} abonnés n’ont pas de date.",
    empty: "Cet export ne contient aucune date d’abonnement.",
  },
  imports: {
    title: "Abonnés par import",
    first:
      "C’est votre premier import. Importez à nouveau dans quelques semaines pour voir la tendance.",
    partial: "{{date}} (incomplet)",
  },
  changes: {
    title: "Changements",
    label: "Changements. Nouveaux : {{gained}}. Plus dans vos abonnés : {{lost}}",
    lost: "Ne sont plus dans vos abonnés",
    gained: "Nouveaux abonnés",
    lostNote: "Un compte renommé ou désactivé ne se distingue pas d’un désabonnement.",
    gainedNote: "Un compte renommé ou réactivé apparaît comme un nouvel abonné.",
    partialRange:
      "Il manque d’anciens abonnés dans un export : seule la période commune aux deux est comparée.",
    followedOn: "Abonné le {{date}}",
    none: {
      lost: "Personne n’est parti",
      gained: "Aucun nouvel abonné",
      message: "Importez à nouveau plus tard pour voir ce qui a changé.",
    },
    emptyTitle: "Rien à comparer pour l’instant",
    emptyMessage:
      "Importez un export plus récent pour voir qui est nouveau et qui n’est plus dans vos abonnés.",
  },
  review: {
    action: "Examiner",
    progress: "{{position}} sur {{total}}",
    progressLabel: "Progression de l’examen",
    undo: "Annuler la dernière étape",
    since: {
      nonFollowers: "Dans vos abonnements depuis le {{date}}",
      fans: "Vous suit depuis le {{date}}",
    },
    keepFan: "Garder en fan",
    skip: "Passer",
    unavailable: "Profil indisponible",
    doneTitle: "Tout est examiné",
    doneMessage: "Il ne reste personne à examiner dans « {{list}} ».",
    skipped: "Passé",
    reviewSkipped: "Revoir les personnes passées",
    backToLists: "Retour aux listes",
  },
  search: {
    title: "Rechercher dans tous les profils",
    label: "Nom d’utilisateur",
    startTitle: "Cherchez quelqu’un",
    startMessage: "Saisissez un nom d’utilisateur pour voir son lien avec chacun de vos profils.",
    importFirst:
      "Importez d’abord les données d’un profil. Vous pourrez ensuite chercher dans ses listes ici.",
    noResults: "Aucune de vos listes importées ne contient de nom avec « {{query}} ».",
    limited: "Les {{limit}} premières personnes sont affichées. Continuez à écrire pour affiner.",
    someUnreadable: "Les listes de certains profils sont illisibles. Importez-les à nouveau.",
    statuses: {
      mutual: "Mutuel",
      fan: "Fan",
      nonFollower: "Non-abonné",
      none: "Aucun lien",
      noData: "Pas de données",
      searching: "Recherche…",
      unreadable: "Illisible",
    },
  },
};

export const accounts = {
  usage: "Profils : {{used}} sur {{limit}}",
  searchLabel: "Rechercher dans tous les profils",
  active: "Actif",
  followers: "Abonnés",
  following: "Abonnements",
  importedOn: "Importé le {{date}}",
  neverImported: "Pas encore de données",
  import: "Importer",
  importLabel: "Importer les données de @{{handle}}",
  editLabel: "Modifier @{{handle}}",
  editTitle: "Modifier le compte",
  switcherLabel: "Profil actif",
  footnote: "Touchez un profil pour l’activer. Cela ne change pas de compte dans Instagram.",
  empty: {
    title: "Aucun compte pour l’instant.",
    message: "Ajoutez votre premier profil.",
    action: "Ajouter un profil",
  },
  add: {
    title: "Ajouter un compte",
    introduction:
      "Quel profil Instagram gérez-vous ? Pas de mot de passe, juste le nom d’utilisateur.",
    submit: "Continuer",
  },
  form: {
    handle: "Nom d’utilisateur",
    handlePlaceholder: "votre.nom",
    handleHint: "Vous pouvez aussi coller un lien vers le profil.",
    label: "Libellé (facultatif)",
    labelPlaceholder: "Boutique",
    color: "Couleur",
    colorHint: "Rollcue prend cette couleur quand le profil est actif.",
  },
  colors: {
    violet: "Violet",
    sky: "Bleu ciel",
    orange: "Orange",
    emerald: "Vert",
    pink: "Rose",
    amber: "Jaune",
    indigo: "Indigo",
    lime: "Citron vert",
    rose: "Rouge",
    teal: "Turquoise",
  },
  remove: {
    action: "Retirer",
    title: "Retirer @{{handle}} ?",
    message:
      "Ses listes et son historique seront supprimés de ce téléphone. Sa file est vide. Votre compte Instagram ne change pas.",
    messageWithPosts_one:
      "Ses listes, son historique et {{count, number}} publication en file seront supprimés de ce téléphone. Votre compte Instagram ne change pas.",
    messageWithPosts_many:
      "Ses listes, son historique et {{count, number}} publications en file seront supprimés de ce téléphone. Votre compte Instagram ne change pas.",
    messageWithPosts_other:
      "Ses listes, son historique et {{count, number}} publications en file seront supprimés de ce téléphone. Votre compte Instagram ne change pas.",
    confirm: "Retirer le compte",
  },
  errors: {
    handleRequired: "Saisissez le nom d’utilisateur du profil.",
    handleTooLong: "Un nom d’utilisateur compte au plus {{limit}} caractères.",
    handleCharacters: "Utilisez uniquement des lettres, chiffres, points et tirets bas.",
    handleDuplicate: "Vous avez déjà ajouté @{{handle}}.",
    limitReached:
      "Vous pouvez avoir jusqu’à {{limit}} profils. Retirez-en un pour en ajouter un autre.",
  },
};

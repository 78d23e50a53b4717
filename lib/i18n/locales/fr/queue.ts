export const queue = {
  add: "Ajouter une publication",
  addSeveral: "Ajouter plusieurs photos",
  allProfiles: "Tous",
  allProfilesLabel: "Tous les profils",
  later: "Plus tard",
  noCaption: "Sans légende",
  scheduledCount_one: "{{count, number}} programmée",
  scheduledCount_many: "{{count, number}} programmées",
  scheduledCount_other: "{{count, number}} programmées",
  postCount_one: "{{count, number}} publication",
  postCount_many: "{{count, number}} de publications",
  postCount_other: "{{count, number}} publications",
  snoozed: "Prochain rappel pour @{{handle}} : {{time}}",
  today: "Aujourd’hui",
  views: {
    list: "Liste",
    calendar: "Calendrier",
    grid: "Grille",
  },
  status: {
    due: "À publier",
    scheduled: "Programmée",
    posted: "Publiée",
  },
  sections: {
    due: "À publier maintenant",
    posted: "Publiées · {{month}}",
  },
  empty: {
    title: "Aucune photo dans la file.",
    message: "Choisissez une photo et une heure. Rollcue vous prévient au moment de publier.",
    action: "Programmer une photo",
    noProfileMessage: "Ajoutez le profil sur lequel vous publiez, puis programmez ses photos.",
  },
  planning: {
    title: "Planification",
    postingTimes: "Horaires de publication",
    postingTimesHint: "Vos jours et heures de publication habituels",
    hashtagSets: "Groupes de hashtags",
    hashtagSetsHint: "Ajoutez vos hashtags habituels d’un geste",
  },
  banners: {
    notificationsOff: "Les notifications sont désactivées",
    inAppOnly: "Les rappels n’apparaîtront que dans l’app.",
    inexact:
      "Les rappels peuvent arriver en retard tant que les alarmes de Rollcue ne sont pas autorisées.",
    failed: "Un rappel n’a pas pu être programmé. Vos publications sont enregistrées.",
    dueElsewhere_one: "{{count, number}} publication attend sur un autre profil.",
    dueElsewhere_many: "{{count, number}} de publications attendent sur d’autres profils.",
    dueElsewhere_other: "{{count, number}} publications attendent sur d’autres profils.",
    showAll: "Voir tous les profils",
  },
  calendar: {
    week: {
      previous: "Semaine précédente",
      next: "Semaine suivante",
      toggle: "Afficher tout le mois",
    },
    month: {
      previous: "Mois précédent",
      next: "Mois suivant",
      toggle: "Afficher une semaine",
    },
    emptyDay: "Aucune publication ce jour-là.",
    add: "Ajouter une publication ce jour-là",
  },
  grid: {
    hint: "Maintenez une photo programmée et glissez-la sur une autre pour échanger leurs horaires.",
    previewHint: "Un aperçu de votre profil, du plus récent au plus ancien.",
    chooseTarget: "Glissez-la ou touchez l’autre photo.",
    swap: "Échanger l’horaire avec une autre publication",
    swapped: "Horaires échangés.",
  },
  post: {
    title: "Publier",
    photoLabel: "La photo de la publication",
    checkProfile: "Vérifiez qu’Instagram est sur @{{handle}}",
    share: "Copier la légende et ouvrir",
    reschedule: "Reprogrammer",
    options: "Options de la publication",
    edit: "Modifier la publication",
    copy: "Copier vers un autre profil",
    queueAgain: "Programmer à nouveau",
    markPosted: "Marquer comme publiée",
    markedPosted: "Marquée comme publiée sur @{{handle}}.",
    delete: "Supprimer la publication",
    deleteTitle: "Supprimer cette publication ?",
    deleteMessage:
      "La photo et la légende pour @{{handle}} seront supprimées de Rollcue. Rien ne change sur Instagram.",
    missingTitle: "Cette publication n’existe plus",
    missingMessage: "Elle a été supprimée, ou son profil a été retiré.",
    missingAction: "Aller à la file",
  },
  question: {
    title: "Publiée ?",
    message: "Cette photo est-elle en ligne sur @{{handle}} ?",
    yes: "Oui",
  },
  outcome: {
    caption: {
      copied: "Légende copiée",
      failed: "La légende n’a pas pu être copiée",
    },
    photo: {
      saved: "Photo enregistrée dans votre galerie",
      failed: "Photo non enregistrée dans votre galerie",
      denied: "Touchez pour l’autoriser dans les réglages du téléphone.",
    },
  },
  noApp: {
    title: "Instagram n’est pas installé",
    message:
      "Vous pouvez publier depuis le site. Vérifiez que la session est celle de @{{handle}}.",
    open: "Ouvrir instagram.com",
    skip: "Passer",
  },
  permission: {
    title: "Recevez un rappel le moment venu",
    message:
      "Votre publication est enregistrée. Autorisez les notifications pour que Rollcue vous dise quand la publier. Il n’envoie rien d’autre.",
    allow: "Autoriser les notifications",
    notNow: "Pas maintenant",
    exactTitle: "Recevez vos rappels à l’heure",
    exactMessage:
      "Android peut retarder les rappels pour économiser la batterie. Activez « Alarmes et rappels » pour Rollcue afin de les recevoir à l’heure.",
  },
  reminder: {
    channelName: "Rappels de publication",
    title: "C’est l’heure de publier sur @{{handle}}",
    bodyWithoutCaption: "Votre photo est prête. Touchez pour la publier.",
  },
  errors: {
    timeTooEarly: "Choisissez une heure dans au moins {{minutes}} minutes.",
    timeTooLate: "Choisissez une date dans les {{days}} prochains jours.",
    captionTooLong: "Une légende compte au plus {{limit, number}} caractères.",
    limitReached:
      "Vous pouvez programmer jusqu’à {{limit}} publications à la fois. Publiez-en ou supprimez-en une d’abord.",
    limitExceeded:
      "Vous pouvez programmer jusqu’à {{limit}} publications à la fois. Il reste de la place pour {{availableCount}}.",
    profileMissing: "Ce profil a été retiré. Choisissez-en un autre.",
    postMissing: "Cette publication a été supprimée.",
    alreadyPosted: "Cette publication est déjà marquée comme publiée.",
    snoozeLimit:
      "Vous l’avez reportée {{limit}} fois. Publiez-la maintenant ou choisissez une autre heure.",
    swapUnscheduled: "Seules les publications programmées peuvent échanger leurs horaires.",
  },
};

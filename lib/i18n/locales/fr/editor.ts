export const editor = {
  title: {
    new: "Nouvelle publication",
    copy: "Copier la publication",
  },
  profile: "Profil",
  saved: "Enregistrée pour @{{handle}} : {{date}}, {{time}}",
  photo: {
    promptTitle: "Ajoutez une photo",
    promptMessage: "Elle reste sur votre téléphone jusqu’à sa publication.",
    library: "Galerie",
    camera: "Caméra",
    crop: "Recadrer",
    preview: "Photo, recadrée en {{aspect}}",
  },
  crop: {
    title: "Recadrer",
    hint: "Faites glisser ou pincez pour zoomer.",
    aspect: "Format",
    zoomIn: "Zoom avant",
    zoomOut: "Zoom arrière",
    left: "Déplacer le cadre à gauche",
    right: "Déplacer le cadre à droite",
    up: "Déplacer le cadre vers le haut",
    down: "Déplacer le cadre vers le bas",
  },
  caption: {
    label: "Légende",
    placeholder: "Écrivez une légende…",
    restored: "Rollcue s’est fermé avant l’enregistrement. Votre légende a été récupérée.",
    hashtagWarning: "Il y a {{hashtagCount}} hashtags. Instagram peut n’en accepter que {{limit}}.",
  },
  time: {
    label: "Rappel",
    quickChoices: "Prochains horaires libres",
    date: "Date",
    time: "Heure",
    tomorrow: "Demain",
    summary: "{{date}} à {{time}}, {{distance}}",
    clockChange:
      "Un changement d’heure a lieu entre-temps. C’est l’heure locale ce jour-là ({{offset}}).",
  },
  copySavesFirst: "Enregistre d’abord vos modifications.",
  denied: {
    camera: {
      title: "L’accès à la caméra est désactivé",
      message:
        "Autorisez la caméra dans les réglages du téléphone ou choisissez une photo de votre galerie.",
    },
    library: {
      title: "L’accès aux photos est désactivé",
      message: "Autorisez l’accès aux photos dans les réglages du téléphone pour en choisir une.",
    },
  },
  noProfile: {
    title: "Ajoutez d’abord un profil",
    message: "Chaque publication appartient à l’un de vos profils Instagram.",
  },
  errors: {
    photoRequired: "Ajoutez une photo pour enregistrer cette publication.",
    photoUnreadable: "Cette photo est illisible. Choisissez-en une autre.",
    photosSkipped_one: "{{count, number}} photo illisible a été ignorée.",
    photosSkipped_many: "{{count, number}} de photos illisibles ont été ignorées.",
    photosSkipped_other: "{{count, number}} photos illisibles ont été ignorées.",
    sourceFailed: {
      camera:
        "Impossible de prendre la photo. Vérifiez les autorisations de Rollcue et l’espace libre.",
      library:
        "Chargement impossible depuis votre galerie. Une photo stockée dans le cloud nécessite une connexion.",
    },
  },
};

export const insights = {
  title: "Estadísticas",
  followers: "Seguidores",
  trend: {
    more: "{{difference}} más que el {{date}}",
    fewer: "{{difference}} menos que el {{date}}",
    same: "Los mismos que el {{date}}",
  },
  followerCount_one: "{{count, number}} seguidor",
  followerCount_many: "{{count, number}} de seguidores",
  followerCount_other: "{{count, number}} seguidores",
  barLabel: "{{name}}: {{value}}",
  split: {
    title: "Tu gente",
    barLabel: "{{name}}: {{value}}, {{percent}}",
  },
  followBack: {
    title: "Te siguen de vuelta",
    detail: "{{mutual}} de los {{follows}} que sigues",
    none: "Aún no sigues a nadie.",
  },
  months: {
    title: "Seguidores actuales por mes de inicio",
    footnote:
      "Solo cuenta a quienes aún te siguen, así que no es tu número de seguidores de entonces.",
    undated_one: "{{count, number}} seguidor no tiene fecha.",
    undated_many: "{{count, number}} de seguidores no tienen fecha.",
    undated_other: "{{count, number}} seguidores no tienen fecha.",
    empty: "Esta exportación no tiene fechas de seguimiento.",
  },
  imports: {
    title: "Seguidores por importación",
    first: "Es tu primera importación. Vuelve a importar en unas semanas para ver la tendencia.",
    partial: "{{date}} (incompleta)",
  },
  changes: {
    title: "Cambios",
    label: "Cambios. Nuevos: {{gained}}. Ya no están entre tus seguidores: {{lost}}",
    lost: "Ya no están entre tus seguidores",
    gained: "Nuevos seguidores",
    lostNote:
      "Quien cambió de nombre o desactivó su cuenta se ve igual que quien dejó de seguirte.",
    gainedNote: "Quien cambió de nombre o reactivó su cuenta se ve como un seguidor nuevo.",
    partialRange:
      "A una exportación le faltan seguidores antiguos, así que solo se compara el periodo que cubren ambas.",
    followedOn: "Te siguió el {{date}}",
    none: {
      lost: "Nadie se ha ido",
      gained: "No hay seguidores nuevos",
      message: "Vuelve a importar más adelante para ver qué cambió.",
    },
    emptyTitle: "Aún no hay nada que comparar",
    emptyMessage:
      "Importa una exportación más reciente para ver quién es nuevo y quién ya no está entre tus seguidores.",
  },
  review: {
    action: "Revisar",
    progress: "{{position}} de {{total}}",
    progressLabel: "Progreso de la revisión",
    undo: "Deshacer el último paso",
    since: {
      nonFollowers: "Le sigues desde el {{date}}",
      fans: "Te sigue desde el {{date}}",
    },
    keepFan: "Dejar como fan",
    skip: "Omitir",
    unavailable: "Perfil no disponible",
    doneTitle: "Todo revisado",
    doneMessage: "No queda nadie por revisar en «{{list}}».",
    skipped: "Omitido",
    reviewSkipped: "Revisar los omitidos",
    backToLists: "Volver a las listas",
  },
  search: {
    title: "Buscar en todos los perfiles",
    label: "Nombre de usuario",
    startTitle: "Busca a alguien",
    startMessage: "Escribe un nombre de usuario para ver su relación con cada uno de tus perfiles.",
    importFirst:
      "Primero importa los datos de un perfil. Después podrás buscar aquí en sus listas.",
    noResults: "Ninguna de tus listas importadas tiene un nombre con «{{query}}».",
    limited: "Se muestran las primeras {{limit}} personas. Escribe más para afinar.",
    someUnreadable: "No se pudieron leer las listas de algunos perfiles. Vuelve a importarlas.",
    statuses: {
      mutual: "Mutuo",
      fan: "Fan",
      nonFollower: "No te sigue",
      none: "Sin relación",
      noData: "Sin datos",
      searching: "Buscando…",
      unreadable: "Ilegible",
    },
  },
};

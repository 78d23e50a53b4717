export const settings = {
  sections: {
    reminders: "Recordatorios",
    data: "Tus datos",
    general: "General",
  },
  signedInAs: "Sesión iniciada como {{email}}",
  version: "Rollcue {{version}}",
  keepOpen: "Mantén Rollcue abierto hasta que termine.",
  reminders: {
    notifications: "Notificaciones",
    exactAlarms: "Alarmas exactas",
    on: "Sí",
    off: "No",
    notificationsOff: "Solo verás recordatorios en la app.",
    exactAlarmsOff: "Los recordatorios pueden retrasarse.",
  },
  language: {
    title: "Idioma",
    system: "Igual que el teléfono",
  },
  backup: {
    create: "Crear copia de seguridad",
    progress: "Creando la copia de seguridad",
    footnote:
      "Tus listas y fotos solo están en este teléfono. La copia es un único archivo que puedes guardar donde quieras y restaurar en otro teléfono.",
    unreadableList:
      "No se puede leer una lista guardada. Vuelve a importar los datos de ese perfil y crea la copia.",
  },
  restore: {
    action: "Restaurar una copia",
    checking: "Comprobando la copia",
    title: "¿Restaurar esta copia?",
    createdAt: "Creada el {{date}}, {{time}}",
    currentColumn: "Ahora",
    backupColumn: "Copia",
    warning:
      "Esto reemplaza todos tus datos de Rollcue en este teléfono. Lo que no esté en la copia se elimina.",
    confirm: "Restaurar",
    replace: "Reemplazar mis datos",
    progress: "Restaurando la copia",
    done: "Copia restaurada.",
    failed: "No se restauró nada",
    chooseFile: "Elegir un archivo",
    errors: {
      unrecognized:
        "Este archivo no es una copia completa de Rollcue. Busca un archivo ZIP cuyo nombre empiece por «rollcue-backup».",
      damaged:
        "Esta copia está dañada. Prueba con otra o con una anterior. Tus datos no han cambiado.",
      newerVersion:
        "Esta copia se creó con una versión más reciente de Rollcue. Actualiza la app e inténtalo de nuevo.",
    },
  },
  counts: {
    profiles: "Perfiles",
    imports: "Importaciones",
    queuedPosts: "En cola",
    postedPosts: "Publicadas",
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    confirm: "Sí, cerrar sesión",
    message:
      "Tus perfiles, listas y fotos se quedan en este teléfono. Los recordatorios se detienen hasta que vuelvas a entrar con el mismo correo.",
  },
  deleteData: {
    action: "Eliminar todos los datos",
    title: "¿Eliminar todos los datos?",
    message:
      "Esto borra de este teléfono tus perfiles, listas, fotos en cola y recordatorios, y cierra tu sesión. Solo una copia de seguridad puede recuperarlos. No afecta a Instagram.",
    confirm: "Eliminar todo",
  },
  deleteAccount: {
    action: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta de Rollcue?",
    message:
      "Esto elimina {{email}} de nuestro servidor y borra todos tus datos de este teléfono. No se puede deshacer. No afecta a Instagram.",
    confirm: "Eliminar mi cuenta",
    unreachable: "Para eliminar tu cuenta necesitas conexión. Compruébala e inténtalo de nuevo.",
    codeTitle: "Confirma que eres tú",
    codeMessage:
      "Tu sesión ha caducado. Al introducir el nuevo código se eliminan tu cuenta y todos sus datos.",
  },
  storedData: {
    title: "Qué se guarda y dónde",
    introduction: "Rollcue funciona en tu teléfono. Solo se conecta para gestionar tu sesión.",
    phone: {
      title: "En este teléfono",
      message:
        "Tus perfiles, listas de seguidores, fotos, descripciones y recordatorios. Si otra persona inicia sesión aquí, no ve nada de esto.",
    },
    server: {
      title: "En nuestro servidor",
      message:
        "Tu correo, tu fecha de registro y tus sesiones y códigos actuales. «Eliminar cuenta» borra tu cuenta del servidor.",
    },
    backups: {
      title: "En las copias de seguridad",
      message:
        "El archivo de copia contiene tus datos, pero no tu sesión. No está cifrado, así que guárdalo en un lugar privado. La copia de iCloud o Google de tu teléfono también puede incluir tus datos.",
    },
    nowhere: {
      title: "En ningún sitio",
      message: "Tu contraseña de Instagram: Rollcue nunca la pide. No hay anuncios ni rastreo.",
    },
  },
  recovery: {
    unreadable: {
      title: "No se pueden abrir tus datos",
      message:
        "Rollcue no pudo leer algo que guardó en este teléfono. No se ha cambiado ni eliminado nada. Reiniciar el teléfono puede ayudar.",
    },
    newerVersion: {
      title: "Actualiza Rollcue para continuar",
      message:
        "Una versión más reciente de Rollcue guardó tus datos. Siguen aquí y se abrirán cuando actualices la app.",
    },
    otherOptions: "Otras opciones",
    signInAgain: "Cerrar sesión y volver a entrar conserva tus datos y puede solucionarlo.",
  },
} as const;

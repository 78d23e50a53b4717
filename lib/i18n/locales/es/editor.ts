export const editor = {
  title: {
    new: "Nueva publicación",
    copy: "Copiar publicación",
  },
  profile: "Perfil",
  saved: "Guardada para @{{handle}}: {{date}}, {{time}}",
  photo: {
    promptTitle: "Añade una foto",
    promptMessage: "Se queda en tu teléfono hasta que la publiques.",
    library: "Galería",
    camera: "Cámara",
    crop: "Recortar",
    preview: "Foto, recortada a {{aspect}}",
  },
  crop: {
    title: "Recortar foto",
    hint: "Arrastra para mover, pellizca para ampliar.",
    aspect: "Formato",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
    left: "Mover el marco a la izquierda",
    right: "Mover el marco a la derecha",
    up: "Mover el marco hacia arriba",
    down: "Mover el marco hacia abajo",
  },
  caption: {
    label: "Descripción",
    placeholder: "Escribe una descripción…",
    restored: "Rollcue se cerró antes de que guardaras. Recuperamos tu descripción.",
    hashtagWarning: "Hay {{hashtagCount}} hashtags. Puede que Instagram solo acepte {{limit}}.",
  },
  time: {
    label: "Recordatorio",
    quickChoices: "Próximos horarios libres",
    date: "Fecha",
    time: "Hora",
    tomorrow: "Mañana",
    summary: "{{date}}, {{time}}, {{distance}}",
    clockChange:
      "Hay un cambio de hora entre medias. Esta es la hora local de ese día ({{offset}}).",
  },
  copySavesFirst: "Antes guarda tus cambios.",
  denied: {
    camera: {
      title: "El acceso a la cámara está desactivado",
      message: "Permite la cámara en los ajustes del teléfono o elige una foto de tu galería.",
    },
    library: {
      title: "El acceso a las fotos está desactivado",
      message: "Permite el acceso a las fotos en los ajustes del teléfono para elegir una.",
    },
  },
  noProfile: {
    title: "Añade primero un perfil",
    message: "Cada publicación pertenece a uno de tus perfiles de Instagram.",
  },
  errors: {
    photoRequired: "Añade una foto para guardar esta publicación.",
    photoUnreadable: "No se puede leer esta foto. Elige otra.",
    photosSkipped_one: "{{count, number}} foto no se puede leer y se omitió.",
    photosSkipped_many: "{{count, number}} de fotos no se pueden leer y se omitieron.",
    photosSkipped_other: "{{count, number}} fotos no se pueden leer y se omitieron.",
    sourceFailed: {
      camera: "No se pudo tomar la foto. Revisa los permisos de Rollcue y el espacio libre.",
      library:
        "No se pudo cargar desde tu galería. Una foto guardada en la nube necesita conexión.",
    },
  },
};

export const importing = {
  title: "Importar datos",
  chooseFiles: "Elegir archivos",
  later: "Volveré más tarde",
  privacy: "Tus archivos se leen en este teléfono y nunca se suben.",
  steps: {
    request: {
      title: "Solicita tu exportación",
      message:
        "En Instagram, toca «Crear exportación», elige @{{handle}} y luego «Exportar al dispositivo».",
      action: "Abrir la página de exportación",
    },
    settings: {
      title: "Cambia tres ajustes",
      message:
        "Los valores por defecto omiten a los seguidores antiguos y el archivo pesa demasiado.",
    },
    download: {
      title: "Vuelve con el ZIP",
      message:
        "Instagram tarda de minutos a horas, así que puedes salir. Descarga el ZIP antes de cuatro días y toca Importar en la pestaña Cuentas.",
    },
  },
  settings: {
    information: {
      label: "Información",
      value: "Solo «Seguidores y seguidos»",
    },
    dateRange: {
      label: "Intervalo de fechas",
      value: "Desde el principio",
    },
    format: {
      label: "Formato",
      value: "JSON",
    },
  },
  reading: {
    title: "Leyendo tu exportación",
    message: "Nada cambia hasta que confirmes.",
  },
  preview: {
    title: "Revisa la importación",
    previousCount: "Antes: {{value}}",
    details: "Detalles",
    oldest: "Fecha más antigua",
    newest: "Fecha más reciente",
    noDate: "Desconocida",
    exported: "Exportado el",
    pendingActions: "Acciones pendientes que se borrarán",
    pendingActionsHint: "La exportación sustituye los cambios que marcaste.",
    firstImport: "Tus listas se guardan solo en este teléfono.",
    replacement:
      "Esto sustituye las listas que importaste el {{date}}. Tus fotos en cola no cambian.",
    confirm: "Confirmar importación",
    discard: "Elegir otros archivos",
  },
  warnings: {
    empty_list: {
      title: "Una lista está vacía",
      message:
        "Es normal en un perfil nuevo. Si no, vuelve a solicitar la exportación con el intervalo «Desde el principio».",
    },
    partial_date_range: {
      title: "Pueden faltar seguidores antiguos",
      message:
        "Esta exportación parece abarcar un año o menos, así que puede haber mutuos en No te siguen. Solicítala con «Desde el principio» antes de dejar de seguir a alguien.",
    },
    skipped_entries: {
      title: "Se omitieron algunas entradas",
      message:
        "Son cuentas eliminadas o sin nombre de usuario, así que las cifras pueden ser algo menores que en Instagram. Puedes continuar.",
    },
    lowRetention: {
      title: "Falta la mayoría de los seguidores anteriores",
      message:
        "Esta exportación tiene {{retainedCount, number}} de los {{previousCount, number}} anteriores. Comprueba que sea de @{{handle}} y abarque «Desde el principio».",
    },
    fullLastShard: {
      title: "Puede haber más archivos de seguidores",
      message:
        "Instagram divide las listas largas en archivos numerados y el último que elegiste está lleno. Elígelos todos, o el ZIP.",
    },
    olderExport: {
      title: "Esta exportación es anterior a tus listas",
      message: "Ya importaste una más reciente. Comprueba que elegiste la última descarga.",
    },
  },
  missing: {
    missing_followers: "Falta la lista de seguidores",
    missing_following: "Falta la lista de seguidos",
    missing_shard: "Falta parte de una lista",
    message: "Añade {{fileName}} de la misma exportación. Los archivos que elegiste se conservan.",
    files: "Archivos",
    badge: "Falta",
    footnote:
      "En la exportación descomprimida, busca la carpeta followers_and_following. Si hay varios archivos de seguidores, añádelos todos.",
    add: "Añadir archivos",
    clear: "Empezar de nuevo",
  },
  mismatch: {
    title: "Esta exportación es de otro perfil",
    knownProfile: "Es de @{{ownerHandle}}, no de @{{handle}}.",
    unknownProfile:
      "Es de @{{ownerHandle}}, no de @{{handle}}. Elige otro archivo o edita el nombre de usuario si ha cambiado.",
    resolved: "El nombre de usuario ya coincide con la exportación.",
    retry: "Importar para @{{ownerHandle}}",
    edit: "Editar nombre de usuario",
  },
  errors: {
    file_too_large: {
      title: "Archivo demasiado grande",
      message:
        "{{fileName}} supera los {{limit}} MB. Exporta solo «Seguidores y seguidos», o descomprime la exportación y elige los archivos followers y following.",
    },
    totalTooLarge:
      "Juntas, las listas superan los {{limit}} MB, cerca de un millón de seguidores. Elige cada archivo una sola vez y de una sola exportación.",
    empty_file: {
      title: "Archivo vacío",
      message: "{{fileName}} no tiene contenido. Vuelve a descargar la exportación de Instagram.",
    },
    unreadable_file: {
      title: "No se pudo abrir el archivo",
      message: "Guarda {{fileName}} en este teléfono y vuelve a elegirlo.",
    },
    unrecognized_file: {
      title: "Archivo no reconocido",
      message:
        "{{fileName}} está dañado o no es de Instagram. Vuelve a descargar la exportación y elige el nuevo ZIP.",
    },
    notAnExport:
      "Elige el ZIP de Instagram, o los archivos followers y following que contiene, con sus nombres originales.",
    conflicting_lists: {
      title: "Archivos de exportaciones distintas",
      message:
        "Elegiste dos versiones distintas de {{fileName}}. Elige solo los archivos de tu última exportación.",
    },
    differentDates:
      "Estos ZIP tienen fechas distintas. Elige solo los archivos de tu última exportación.",
    noLists: {
      title: "Esta exportación no tiene listas",
      message:
        "Si llegó en varias partes, elígelas todas. Si no, vuelve a solicitarla con «Seguidores y seguidos».",
    },
  },
};

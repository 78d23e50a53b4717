export const importing = {
  title: "Importar dados",
  chooseFiles: "Escolher arquivos",
  later: "Volto mais tarde",
  privacy: "Seus arquivos são lidos neste celular e nunca são enviados.",
  steps: {
    request: {
      title: "Peça sua exportação",
      message:
        "No Instagram, toque em “Criar exportação”, escolha @{{handle}} e depois “Exportar para dispositivo”.",
      action: "Abrir a página de exportação",
    },
    settings: {
      title: "Mude três ajustes",
      message: "O padrão deixa de fora os seguidores antigos e torna o arquivo grande demais.",
    },
    download: {
      title: "Volte com o ZIP",
      message:
        "O Instagram leva de minutos a horas, então você pode sair. Baixe o ZIP em até quatro dias e toque em Importar na aba Contas.",
    },
  },
  settings: {
    information: {
      label: "Informações",
      value: "Só “Seguidores e seguindo”",
    },
    dateRange: {
      label: "Intervalo de datas",
      value: "Desde o início",
    },
    format: {
      label: "Formato",
      value: "JSON",
    },
  },
  reading: {
    title: "Lendo sua exportação",
    message: "Nada muda até você confirmar.",
  },
  preview: {
    title: "Confira a importação",
    previousCount: "Antes: {{value}}",
    details: "Detalhes",
    oldest: "Data mais antiga",
    newest: "Data mais recente",
    noDate: "Desconhecida",
    exported: "Exportado em",
    pendingActions: "Ações pendentes a apagar",
    pendingActionsHint: "A exportação substitui as mudanças que você marcou.",
    firstImport: "Suas listas ficam salvas só neste celular.",
    replacement: "Isso substitui as listas importadas em {{date}}. Suas fotos na fila não mudam.",
    confirm: "Confirmar importação",
    discard: "Escolher outros arquivos",
  },
  warnings: {
    empty_list: {
      title: "Uma lista está vazia",
      message:
        "Isso é normal em um perfil novo. Se não for o caso, peça a exportação de novo com o intervalo “Desde o início”.",
    },
    partial_date_range: {
      title: "Podem faltar seguidores antigos",
      message:
        "Esta exportação parece cobrir um ano ou menos, então mútuos podem aparecer em Não seguem. Peça de novo com “Desde o início” antes de deixar de seguir alguém.",
    },
    skipped_entries: {
      title: "Algumas entradas foram ignoradas",
      message:
        "São contas excluídas ou sem nome de usuário, então os números podem ser um pouco menores que no Instagram. Você pode continuar.",
    },
    lowRetention: {
      title: "A maioria dos seguidores anteriores sumiu",
      message:
        "Esta exportação tem {{retainedCount, number}} dos {{previousCount, number}} anteriores. Confira se ela é de @{{handle}} e cobre “Desde o início”.",
    },
    fullLastShard: {
      title: "Pode haver mais arquivos de seguidores",
      message:
        "O Instagram divide listas longas em arquivos numerados, e o último que você escolheu está cheio. Escolha todos eles ou o ZIP.",
    },
    olderExport: {
      title: "Esta exportação é mais antiga que suas listas",
      message: "Você já importou uma mais recente. Confira se escolheu o último download.",
    },
  },
  missing: {
    missing_followers: "Falta a lista de seguidores",
    missing_following: "Falta a lista de quem você segue",
    missing_shard: "Falta parte de uma lista",
    message:
      "Adicione {{fileName}} da mesma exportação. Os arquivos que você escolheu são mantidos.",
    files: "Arquivos",
    badge: "Falta",
    footnote:
      "Na exportação descompactada, procure a pasta followers_and_following. Se houver vários arquivos de seguidores, adicione todos.",
    add: "Adicionar arquivos",
    clear: "Recomeçar",
  },
  mismatch: {
    title: "Esta exportação é de outro perfil",
    knownProfile: "Ela é de @{{ownerHandle}}, não de @{{handle}}.",
    unknownProfile:
      "Ela é de @{{ownerHandle}}, não de @{{handle}}. Escolha outro arquivo ou edite o nome de usuário se ele mudou.",
    resolved: "O nome de usuário agora corresponde à exportação.",
    retry: "Importar para @{{ownerHandle}}",
    edit: "Editar nome de usuário",
  },
  errors: {
    file_too_large: {
      title: "Arquivo grande demais",
      message:
        "{{fileName}} passa de {{limit}} MB. Exporte só “Seguidores e seguindo” ou descompacte a exportação e escolha os arquivos followers e following.",
    },
    totalTooLarge:
      "Juntas, as listas passam de {{limit}} MB, cerca de um milhão de seguidores. Escolha cada arquivo uma só vez e de uma só exportação.",
    empty_file: {
      title: "Arquivo vazio",
      message: "{{fileName}} não tem conteúdo. Baixe a exportação do Instagram de novo.",
    },
    unreadable_file: {
      title: "Não foi possível abrir o arquivo",
      message: "Salve {{fileName}} neste celular e escolha-o de novo.",
    },
    unrecognized_file: {
      title: "Arquivo não reconhecido",
      message:
        "{{fileName}} está danificado ou não é do Instagram. Baixe a exportação de novo e escolha o novo ZIP.",
    },
    notAnExport:
      "Escolha o ZIP do Instagram ou os arquivos followers e following dentro dele, com os nomes originais.",
    conflicting_lists: {
      title: "Arquivos de exportações diferentes",
      message:
        "Você escolheu duas versões diferentes de {{fileName}}. Escolha só os arquivos da sua última exportação.",
    },
    differentDates:
      "Estes ZIPs têm datas diferentes. Escolha só os arquivos da sua última exportação.",
    noLists: {
      title: "Esta exportação não tem listas",
      message:
        "Se ela veio em várias partes, escolha todas. Se não, peça de novo com “Seguidores e seguindo”.",
    },
  },
};

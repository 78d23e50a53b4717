export const editor = {
  title: {
    new: "Novo post",
    copy: "Copiar post",
  },
  profile: "Perfil",
  saved: "Salvo para @{{handle}}: {{date}}, {{time}}",
  photo: {
    promptTitle: "Adicione uma foto",
    promptMessage: "Ela fica no seu celular até você postar.",
    library: "Galeria",
    camera: "Câmera",
    crop: "Cortar",
    preview: "Foto, cortada em {{aspect}}",
  },
  crop: {
    title: "Cortar foto",
    hint: "Arraste para mover, pince para ampliar.",
    aspect: "Formato",
    zoomIn: "Aumentar zoom",
    zoomOut: "Diminuir zoom",
    left: "Mover o quadro para a esquerda",
    right: "Mover o quadro para a direita",
    up: "Mover o quadro para cima",
    down: "Mover o quadro para baixo",
  },
  caption: {
    label: "Legenda",
    placeholder: "Escreva uma legenda…",
    restored: "O Rollcue foi fechado antes de você salvar. Sua legenda foi recuperada.",
    hashtagWarning: "São {{hashtagCount}} hashtags. O Instagram pode aceitar apenas {{limit}}.",
  },
  time: {
    label: "Lembrete",
    quickChoices: "Próximos horários livres",
    date: "Data",
    time: "Horário",
    tomorrow: "Amanhã",
    summary: "{{date}}, {{time}}, {{distance}}",
    clockChange:
      "Há uma mudança de horário nesse intervalo. Este é o horário local do dia ({{offset}}).",
  },
  copySavesFirst: "Salva suas alterações antes.",
  denied: {
    camera: {
      title: "O acesso à câmera está desativado",
      message: "Permita a câmera nos ajustes do celular ou escolha uma foto da galeria.",
    },
    library: {
      title: "O acesso às fotos está desativado",
      message: "Permita o acesso às fotos nos ajustes do celular para escolher uma.",
    },
  },
  noProfile: {
    title: "Adicione um perfil primeiro",
    message: "Cada post pertence a um dos seus perfis do Instagram.",
  },
  errors: {
    photoRequired: "Adicione uma foto para salvar este post.",
    photoUnreadable: "Não foi possível ler esta foto. Escolha outra.",
    photosSkipped_one: "{{count, number}} foto não pôde ser lida e ficou de fora.",
    photosSkipped_many: "{{count, number}} de fotos não puderam ser lidas e ficaram de fora.",
    photosSkipped_other: "{{count, number}} fotos não puderam ser lidas e ficaram de fora.",
    sourceFailed: {
      camera: "Não foi possível tirar a foto. Verifique as permissões do Rollcue e o espaço livre.",
      library: "Não foi possível carregar da galeria. Uma foto na nuvem precisa de conexão.",
    },
  },
};

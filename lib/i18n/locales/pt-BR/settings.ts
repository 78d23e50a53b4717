export const settings = {
  sections: {
    reminders: "Lembretes",
    data: "Seus dados",
    general: "Geral",
  },
  signedInAs: "Sessão iniciada como {{email}}",
  version: "Rollcue {{version}}",
  keepOpen: "Mantenha o Rollcue aberto até terminar.",
  reminders: {
    notifications: "Notificações",
    exactAlarms: "Alarmes exatos",
    on: "Sim",
    off: "Não",
    notificationsOff: "Lembretes aparecem só no app.",
    exactAlarmsOff: "Os lembretes podem atrasar.",
  },
  language: {
    title: "Idioma",
    system: "Igual ao celular",
  },
  backup: {
    create: "Criar um backup",
    progress: "Criando seu backup",
    footnote:
      "Suas listas e fotos ficam só neste celular. O backup é um único arquivo que você pode salvar onde quiser e restaurar em outro celular.",
    unreadableList:
      "Não foi possível ler uma lista salva. Importe de novo os dados desse perfil e crie o backup.",
  },
  restore: {
    action: "Restaurar um backup",
    checking: "Verificando o backup",
    title: "Restaurar este backup?",
    createdAt: "Criado em {{date}}, {{time}}",
    currentColumn: "Agora",
    backupColumn: "Backup",
    warning:
      "Isso substitui todos os seus dados do Rollcue neste celular. O que não estiver no backup será apagado.",
    confirm: "Restaurar",
    replace: "Substituir meus dados",
    progress: "Restaurando seu backup",
    done: "Backup restaurado.",
    failed: "Nada foi restaurado",
    chooseFile: "Escolher um arquivo",
    errors: {
      unrecognized:
        "Este arquivo não é um backup completo do Rollcue. Procure um arquivo ZIP cujo nome comece com “rollcue-backup”.",
      damaged:
        "Este backup está danificado. Tente outra cópia ou um backup anterior. Seus dados não foram alterados.",
      newerVersion:
        "Este backup foi criado por uma versão mais recente do Rollcue. Atualize o app e tente de novo.",
    },
  },
  counts: {
    profiles: "Perfis",
    imports: "Importações",
    queuedPosts: "Na fila",
    postedPosts: "Publicados",
  },
  signOut: {
    action: "Sair",
    title: "Sair da conta?",
    confirm: "Sim, sair",
    message:
      "Seus perfis, listas e fotos ficam neste celular. Os lembretes param até você entrar de novo com o mesmo e-mail.",
  },
  deleteData: {
    action: "Apagar todos os dados",
    title: "Apagar todos os dados?",
    message:
      "Isso apaga deste celular seus perfis, listas, fotos na fila e lembretes, e encerra sua sessão. Só um backup pode recuperá-los. O Instagram não é afetado.",
    confirm: "Apagar tudo",
  },
  deleteAccount: {
    action: "Excluir conta",
    title: "Excluir sua conta do Rollcue?",
    message:
      "Isso remove {{email}} do nosso servidor e apaga todos os seus dados deste celular. Não dá para desfazer. O Instagram não é afetado.",
    confirm: "Excluir minha conta",
    unreachable:
      "Para excluir sua conta, é preciso ter internet. Verifique a conexão e tente de novo.",
    codeTitle: "Confirme que é você",
    codeMessage:
      "Sua sessão expirou. Ao digitar o novo código, sua conta e todos os dados serão excluídos.",
  },
  storedData: {
    title: "Onde ficam seus dados",
    introduction: "O Rollcue funciona no seu celular. Ele só usa a internet para o seu login.",
    phone: {
      title: "Neste celular",
      message:
        "Seus perfis, listas de seguidores, fotos, legendas e lembretes. Se outra pessoa entrar aqui, não verá nada disso.",
    },
    server: {
      title: "No nosso servidor",
      message:
        "Seu e-mail, a data do cadastro e suas sessões e códigos atuais. “Excluir conta” remove sua conta de lá.",
    },
    backups: {
      title: "Nos backups",
      message:
        "O arquivo de backup contém seus dados, mas não o seu login. Ele não é criptografado, então guarde-o em local privado. O backup do iCloud ou do Google também pode incluir seus dados.",
    },
    nowhere: {
      title: "Em lugar nenhum",
      message: "Sua senha do Instagram: o Rollcue nunca pede. Não há anúncios nem rastreamento.",
    },
  },
  recovery: {
    unreadable: {
      title: "Não foi possível abrir seus dados",
      message:
        "O Rollcue não conseguiu ler algo que salvou neste celular. Nada foi alterado ou apagado. Reiniciar o celular pode ajudar.",
    },
    newerVersion: {
      title: "Atualize o Rollcue para continuar",
      message:
        "Uma versão mais recente do Rollcue salvou seus dados. Eles continuam aqui e abrirão quando você atualizar o app.",
    },
    otherOptions: "Outras opções",
    signInAgain: "Sair e entrar de novo mantém seus dados e pode resolver.",
  },
} as const;

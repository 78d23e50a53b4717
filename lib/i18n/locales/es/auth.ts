export const auth = {
  purpose: "Mira quién te sigue en cada perfil.\nPublica tus fotos justo a tiempo.",
  emailLabel: "Correo electrónico",
  emailPlaceholder: "tu@example.com",
  sendCode: "Enviar código",
  haveCode: "Ya tengo un código",
  privacyNote:
    "Te enviamos un código de un solo uso. Rollcue nunca pide tu contraseña de Instagram.",
  codeTitle: "Introduce tu código",
  codeSentTo: "Enviado a {{email}}",
  codeLabel: "Código de 6 dígitos",
  verify: "Verificar",
  changeEmail: "Usar otro correo",
  resend: "Reenviar código",
  resendIn: "Reenviar en {{time}}",
  errors: {
    invalidEmail: "Introduce una dirección como tu@example.com.",
    invalidCode: "Código no válido. Revisa el último correo o reenvía el código.",
    offline: "No tienes conexión. Para iniciar sesión necesitas internet.",
    unreachable:
      "No se puede contactar con el servidor de Rollcue. Para iniciar sesión necesitas internet.",
    timeout: "El servidor tardó demasiado en responder.",
    server_error: "Nuestro servidor no puede hacerlo ahora mismo.",
    waitSeconds_one: "Demasiados intentos. Espera {{count, number}} segundo e inténtalo de nuevo.",
    waitSeconds_many:
      "Demasiados intentos. Espera {{count, number}} segundos e inténtalo de nuevo.",
    waitSeconds_other:
      "Demasiados intentos. Espera {{count, number}} segundos e inténtalo de nuevo.",
    waitMinutes_one: "Demasiados intentos. Espera {{count, number}} minuto e inténtalo de nuevo.",
    waitMinutes_many: "Demasiados intentos. Espera {{count, number}} minutos e inténtalo de nuevo.",
    waitMinutes_other:
      "Demasiados intentos. Espera {{count, number}} minutos e inténtalo de nuevo.",
    waitHours_one: "Demasiados intentos. Espera {{count, number}} hora e inténtalo de nuevo.",
    waitHours_many: "Demasiados intentos. Espera {{count, number}} horas e inténtalo de nuevo.",
    waitHours_other: "Demasiados intentos. Espera {{count, number}} horas e inténtalo de nuevo.",
  },
};

package mail

import (
	"slices"
	"strings"
)

// translation is the text of the code message in one language. Subject takes the code and starts
// with it, so that a truncated notification still shows it. Expiry takes the lifetime in minutes.
type translation struct {
	Language    string
	Subject     string
	Heading     string
	Instruction string
	Expiry      string
	Disclaimer  string
}

// The first translation is the default. The others are model-written.
var translations = []translation{
	{
		Language:    "en",
		Subject:     "%s is your Rollcue code",
		Heading:     "Your sign-in code",
		Instruction: "Enter this code in Rollcue to sign in.",
		Expiry:      "It expires in %d minutes. Don’t share it with anyone.",
		Disclaimer:  "If you didn’t ask for a code, you can ignore this e-mail.",
	},
	{
		Language:    "es",
		Subject:     "%s es tu código de Rollcue",
		Heading:     "Tu código de acceso",
		Instruction: "Introduce este código en Rollcue para iniciar sesión.",
		Expiry:      "Caduca en %d minutos. No lo compartas con nadie.",
		Disclaimer:  "Si no has pedido un código, puedes ignorar este correo.",
	},
	{
		Language:    "pt-BR",
		Subject:     "%s é o seu código do Rollcue",
		Heading:     "Seu código de acesso",
		Instruction: "Digite este código no Rollcue para entrar.",
		Expiry:      "Ele expira em %d minutos. Não o compartilhe com ninguém.",
		Disclaimer:  "Se você não pediu um código, pode ignorar este e-mail.",
	},
	{
		Language:    "fr",
		Subject:     "%s est votre code Rollcue",
		Heading:     "Votre code de connexion",
		Instruction: "Saisissez ce code dans Rollcue pour vous connecter.",
		Expiry:      "Il expire dans %d minutes. Ne le communiquez à personne.",
		Disclaimer:  "Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.",
	},
	{
		Language:    "de",
		Subject:     "%s ist dein Rollcue-Code",
		Heading:     "Dein Anmeldecode",
		Instruction: "Gib diesen Code in Rollcue ein, um dich anzumelden.",
		Expiry:      "Er läuft in %d Minuten ab. Gib ihn an niemanden weiter.",
		Disclaimer:  "Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.",
	},
}

// findTranslation matches a BCP 47 tag case-insensitively and falls back to the default.
func findTranslation(language string) translation {
	index := slices.IndexFunc(translations, func(candidate translation) bool {
		return strings.EqualFold(candidate.Language, language)
	})
	if index < 0 {
		return translations[0]
	}
	return translations[index]
}

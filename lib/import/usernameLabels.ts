/** The label of the handle in each export language, in lower case. */
const USERNAME_LABELS = new Set([
  "username",
  "benutzername",
  "brugernavn",
  "brukernavn",
  "användarnamn",
  "felhasználónév",
  "gebruikernaam",
  "gebruikersnaam",
  "korisničko ime",
  "kullanıcı adı",
  "käyttäjänimi",
  "nama pengguna",
  "nazwa użytkownika",
  "nom d'utilisateur",
  "nom de profil",
  "nombre de usuario",
  "nome de usuário",
  "nome de utilizador",
  "nome utente",
  "nume de utilizator",
  "používateľské meno",
  "tên người dùng",
  "uživatelské jméno",
  "όνομα χρήστη",
  "имя пользователя",
  "ім'я користувача",
  "корисничко име",
  "потребителско име",
  "שם משתמש",
  "اسم المستخدم",
  "نام کاربری",
  "यूज़रनेम",
  "ชื่อผู้ใช้",
  "사용자 이름",
  "ユーザーネーム",
  "ユーザー名",
  "帐号",
  "账号",
  "用户名",
  "用戶名稱",
]);

/** Instagram's JSON writes each UTF-8 byte of non-ASCII text as one Latin-1 character. */
function repairEncoding(text: string): string {
  return new TextDecoder().decode(Uint8Array.from(text, (character) => character.charCodeAt(0)));
}

function isKnownLabel(label: string): boolean {
  return USERNAME_LABELS.has(label.toLowerCase().replace("’", "'"));
}

export function isUsernameLabel(label: unknown): boolean {
  return typeof label === "string" && (isKnownLabel(label) || isKnownLabel(repairEncoding(label)));
}

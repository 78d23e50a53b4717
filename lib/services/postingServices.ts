export interface Clipboard {
  copyText(text: string): Promise<void>;
}

/** The capabilities that reminders and Post Now use. */
export interface PostingServices {
  clipboard?: Clipboard;
}

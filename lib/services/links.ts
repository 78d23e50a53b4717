export interface Links {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

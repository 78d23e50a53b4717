import type { DocumentPicker } from "./documentPicker";
import type { Haptics } from "./haptics";
import type { ImageFiles } from "./imageFiles";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Links } from "./links";
import type { PhotoServices } from "./photoServices";
import type { PostingServices } from "./postingServices";
import type { Sharing } from "./sharing";
import type { AppLifecycle, Clock, DeviceLocale, NetworkStatus } from "./system";
import type { TokenStorage } from "./tokenStorage";

/** Everything that the app needs from outside its own code. The entry point supplies it. */
export interface Services extends PhotoServices, PostingServices {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  createId(): string;
  clock: Clock;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  imageFiles: ImageFiles;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  links: Links;
  locale: DeviceLocale;
  network: NetworkStatus;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}

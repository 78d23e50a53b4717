import type { ComponentType, ReactNode } from "react";

export type PhotoSource = "library" | "camera";

/** `uris` is empty when the owner cancels. The files are temporary and have their full size. */
export type PickResult = { status: "completed"; uris: string[] } | { status: "denied" };

export interface PhotoPicker {
  /** Resolves to at most `maxCount` photos, in the order in which the owner selected them. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface ImageFile {
  uri: string;
  /** In pixels. */
  size: Size;
}

/**
 * Each result is a temporary JPEG with upright pixels and no metadata. Methods reject with a
 * StorageWriteError when they cannot write it, and with any other error when they cannot read `uri`.
 */
export interface ImageProcessor {
  /** Applies the EXIF orientation, and shrinks the image until no side exceeds `maxLength`. */
  downscaleImage(uri: string, maxLength: number): Promise<ImageFile>;
  /** Cuts out `region`, given in whole pixels inside the image, and scales it to `outputSize`. */
  cropImage(uri: string, region: Rectangle, outputSize: Size): Promise<ImageFile>;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** The accessible name. */
  label: string;
  value: Date;
  /** `value` as the app formats it. */
  valueText: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. */
  language: string;
  accentColor: string;
  /** Only the local date or the local time of the argument is meaningful, according to `mode`. */
  onChange(value: Date): void;
  /** The closed control, for platforms whose picker is only a dialog. */
  children: ReactNode;
}

/** The capabilities that the post editor uses. */
export interface PhotoServices {
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

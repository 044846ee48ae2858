/**
 * The device services that the app uses. `index.js` passes the native
 * implementations to the app; tests and the browser preview pass fakes.
 */
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** A value must stay under 2 MB, and a call under 999 keys. */
export interface KeyValueStorage {
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Network {
  /** Calls `listener` once the state is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppState {
  /** Calls `listener` on each change. The app starts in the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection fails or `close` is called. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  /** When absent, axios uses its default adapter. */
  httpAdapter?: AxiosAdapter;
  /** Opens a WebSocket to a `ws:` or `wss:` URL. */
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface CrashReporter {
  /** `tags` are sent as they are, so they must hold no user content. */
  captureError(error: unknown, tags?: Record<string, string>): void;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  | { status: 'picked'; photos: ImageFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** Picked files are temporary. Each method requests the permission it needs. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  choosePhotos(maxCount: number): Promise<PhotoPickResult>;
}

/** Android can destroy the app while the camera is open, and `takePhoto` then has no caller. */
export interface CameraRecovery {
  /** Returns the temporary file of a photo taken after `cameraOpenedAt`, or `null`. */
  findPhotoUri(cameraOpenedAt: number): Promise<string | null>;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to a temporary file. It never
   * enlarges the image, and rejects when `uri` is not an image.
   */
  resizeImage(uri: string, maxEdgePixels: number): Promise<ImageFile>;
}

export interface RemoteImageSource {
  /** An `http(s):` or `file:` URI. */
  uri: string;
  headers?: Record<string, string>;
}

export interface CachedImageProps {
  source: RemoteImageSource;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Without a label, the image is hidden from screen readers. */
  accessibilityLabel?: string;
  onLoad?(): void;
  onError?(): void;
}

export interface Images {
  /** Caches by URI on disk, so an image that was shown once works offline. */
  CachedImage: ComponentType<CachedImageProps>;
  preloadImages(sources: RemoteImageSource[]): void;
  clearCache(): Promise<void>;
}

/** A dialog on Android and an inline calendar on iOS. Mount it to show it. */
export interface DatePickerProps {
  /** The selected day as `yyyy-MM-dd`; `null` opens on today. */
  value: string | null;
  onChange(value: string): void;
  /** Called after a day is chosen or the dialog is cancelled. */
  onClose(): void;
}

export interface TransferOptions {
  url: string;
  headers?: Record<string, string>;
  /** `totalBytes` is `null` when the response has no `Content-Length`. */
  onProgress?(transferredBytes: number, totalBytes: number | null): void;
  signal?: AbortSignal;
}

export interface DownloadOptions extends TransferOptions {
  destinationUri: string;
}

/** A multipart `POST`: the text parts in `fields`, then the file. */
export interface UploadOptions extends TransferOptions {
  fields?: Record<string, string>;
  file: { partName: string; uri: string; name: string; mimeType: string };
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * Files are addressed by percent-encoded `file:` URIs. The directory URIs have no trailing
 * slash and can change between launches, so store only relative paths.
 * A write creates missing parent directories and replaces an existing file.
 */
export interface Files {
  documentsUri: string;
  /** The system may empty this directory at any time. */
  cacheUri: string;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing one is not an error. */
  deleteFile(uri: string): Promise<void>;
  hasFile(uri: string): Promise<boolean>;
  /** The names of a directory's entries; empty when it does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Resolves for any HTTP status, and keeps the file only for 2xx. */
  downloadFile(options: DownloadOptions): Promise<{ status: number }>;
  /** Resolves for any HTTP status, and rejects when there is no response. */
  uploadFile(options: UploadOptions): Promise<UploadResponse>;
}

export type DocumentKind = 'spreadsheet' | 'zip';

export interface PickedDocument {
  /** A temporary local copy. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
}

export interface Sharing {
  /**
   * Opens the share sheet for a file under `Files.cacheUri`. The recipient
   * sees the URI's file name. Resolves also when the user cancels.
   */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}

export type CameraPermission = 'granted' | 'denied';

export interface ScannerViewProps {
  /** Called repeatedly while a QR code or a barcode is in view. */
  onScan(code: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  requestPermission(): Promise<CameraPermission>;
  /** Mount it only after the permission is granted. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface Links {
  /** The `stowbook://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface ViewCapture {
  /**
   * Returns a base64 JPEG of `view`, which may be off screen. The view needs
   * an opaque background and `collapsable={false}`.
   */
  captureJpeg(view: View): Promise<string>;
}

export interface Services {
  /** The device's BCP 47 locale, such as `de-DE`. */
  locale: string;
  appVersion: string;
  appState: AppState;
  cameraRecovery: CameraRecovery;
  clock: Clock;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  imageResizer: ImageResizer;
  images: Images;
  keychain: Keychain;
  keyValueStorage: KeyValueStorage;
  links: Links;
  network: Network;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  sharing: Sharing;
  systemSettings: SystemSettings;
  transport: Transport;
  viewCapture: ViewCapture;
}

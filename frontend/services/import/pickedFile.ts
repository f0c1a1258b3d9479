export interface PickedFile {
  name: string;
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
  /** Removes any copy that picking made, since a watch file holds positions. */
  discard: () => void;
}

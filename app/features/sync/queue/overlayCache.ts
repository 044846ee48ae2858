/** The latest overlay of each collection that has queued edits, from which the next one is computed. */
import type { Overlay } from './overlay';

const overlays = new Map<string, Overlay>();

export function getCachedOverlay(collectionId: string): Overlay | undefined {
  return overlays.get(collectionId);
}

export function cacheOverlay(
  collectionId: string,
  overlay: Overlay | undefined,
): void {
  if (overlay && overlay.chunks.length > 0) {
    overlays.set(collectionId, overlay);
  } else {
    overlays.delete(collectionId);
  }
}

export function clearOverlayCache(): void {
  overlays.clear();
}

import {MEGABYTE} from '@foyer/domain/model';
import {LRUCache} from 'lru-cache';

const MAX_CACHE_BYTES = 48 * MEGABYTE;

type ImageLoader = () => Promise<Buffer>;

/**
 * For immutable images. Simultaneous requests share one load and one buffer; a rush with a copy
 * of a 5 MB banner for each request would exceed the instance's memory.
 */
export function createImageCache() {
  const cache = new LRUCache<string, Buffer, ImageLoader>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: image => image.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, {context: loadImage}) => loadImage(),
  });
  return (key: string, loadImage: ImageLoader) =>
    cache.forceFetch(key, {context: loadImage});
}

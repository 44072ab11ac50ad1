import type { SharedFile, ShareService } from '@/interfaces';
import { sharedLinks, type SharedLink } from '../controls';
import { readBlob } from './files';

/** Links to a copy, since the app clears its exports while the panel still lists them. */
const linkTo = async ({ path, mimeType }: SharedFile): Promise<SharedLink> => {
  if (!path.startsWith('cache/')) throw new Error(`A phone cannot share ${path}: not in cache/.`);
  const file = await readBlob(path);
  const copy = await new Response(file.stream(), { headers: { 'Content-Type': mimeType } }).blob();
  return { name: file.name, url: URL.createObjectURL(copy) };
};

export const share: ShareService = {
  share: async shared => {
    const links = await Promise.all(shared.map(linkTo));
    sharedLinks.setState(earlier => [...earlier, ...links], true);
    for (const [index, { name, url }] of links.entries()) {
      // Chromium drops downloads past ten a second.
      if (index > 0) await new Promise(resolve => setTimeout(resolve, 120));
      Object.assign(document.createElement('a'), { href: url, download: name }).click();
    }
  },
  open: async file => void window.open((await linkTo(file)).url),
};

import type { Weight } from '@/graphics';
import type { Box } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';
import type { Mask } from './device-text';

/** US Letter. */
export const PAGE: Size = { width: 612, height: 792 };

/** Something that a page's content refers to by name. */
export type Resource =
  | { kind: 'font'; key: Weight }
  | { kind: 'opacity'; key: number }
  | { kind: 'image'; key: string }
  | { kind: 'run'; key: string; mask: Mask; color: string };

export interface DraftPage {
  content: string[];
  resources: Map<string, Resource>;
  links: { box: Box; pageNumber: number; y: number }[];
}

/** A laid-out document that is not yet a file. */
export const createDraft = () => {
  const pages: DraftPage[] = [];
  const names = new Map<string, string>();
  /** The letters in use, numbered from 1 as they came. Every weight shares the numbers. */
  const codes = new Map<string, string>();

  /** Gives the name by which this page's content can use the resource. */
  const refer = (page: DraftPage, resource: Resource): string => {
    const id = `${resource.kind} ${resource.key}`;
    const name = names.get(id) ?? `R${names.size}`;
    names.set(id, name);
    page.resources.set(name, resource);
    return `/${name}`;
  };

  /** Text reaches the file only as numbers, so nothing typed can act as an operator. */
  const encode = (text: string): string => {
    let hex = '';
    for (const letter of text) {
      let code = codes.get(letter);
      if (!code) codes.set(letter, (code = (codes.size + 1).toString(16).padStart(4, '0')));
      hex += code;
    }
    return `<${hex}>`;
  };

  return { pages, codes, refer, encode };
};

export type Draft = ReturnType<typeof createDraft>;

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { findFiles, readText, readXml } from './project.mjs';

const FOLDERS = ['android', 'ios', 'modules'];

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot place as ERROR, and fills in a missing token as an empty node. */
const firstFlaw = node => {
  if (node.kind() === 'ERROR' || node.text() === '') return node;
  return node.children().map(firstFlaw).find(Boolean);
};

export const checkSources = function* () {
  for (const path of findFiles(FOLDERS, /\.(kt|swift)$/)) {
    const flaw = firstFlaw(parse(path.endsWith('.kt') ? 'kotlin' : 'swift', readText(path)).root());
    if (flaw) yield `${path}:${flaw.range().start.line + 1} has a syntax error.`;
  }
};

export const checkXml = function* () {
  for (const path of findFiles(FOLDERS, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/)) {
    try {
      readXml(path);
    } catch (error) {
      yield `${path}: ${error.message}`;
    }
  }
};

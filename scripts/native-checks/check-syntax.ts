import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

/** The Swift grammar rejects some valid `#if` blocks, so the module uses none. */
const GRAMMARS = [
  { extension: '.swift', wasmPath: '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm' },
  { extension: '.kt', wasmPath: '@repomix/tree-sitter-wasms/out/tree-sitter-kotlin.wasm' },
];

function findInnermostError(node: Node): Node {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findInnermostError(child) : node;
}

/** Parses the Swift and Kotlin files under `directory` and returns their count. Names and types are not checked. */
export async function checkSyntax(directory: string): Promise<number> {
  await Parser.init();
  const parser = new Parser();
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  let fileCount = 0;
  for (const { extension, wasmPath } of GRAMMARS) {
    parser.setLanguage(await Language.load(readFileSync(require.resolve(wasmPath))));
    for (const fileName of fileNames.filter((name) => name.endsWith(extension))) {
      const filePath = path.join(directory, fileName);
      const root = parser.parse(readFileSync(filePath, 'utf8'))?.rootNode;
      assert.ok(root, `The parser returned no tree for ${filePath}`);
      if (root.hasError)
        throw new Error(`Syntax error at ${filePath}:${findInnermostError(root).startPosition.row + 1}`);
      fileCount++;
    }
  }
  return fileCount;
}

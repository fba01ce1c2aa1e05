import { readFileSync } from "node:fs";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { assertNoProblems } from "../nativeCheck";
import { listProjectFiles } from "./projectFiles";

/** The parser represents a missing token as a node of zero width. */
function listInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  return node.kind() === "ERROR" || start.index === end.index
    ? [node]
    : node.children().flatMap(listInvalidNodes);
}

/** Parses each Swift file. It checks no types or names. */
export function checkSwiftSyntax(): string {
  registerDynamicLanguage({ swift });
  const filePaths = listProjectFiles([".swift"]);
  assertNoProblems(
    filePaths.flatMap((filePath) =>
      listInvalidNodes(
        parse("swift", readFileSync(filePath, "utf8")).root(),
      ).map(
        (node) => `${filePath}:${node.range().start.line + 1}: syntax error`,
      ),
    ),
  );
  return `${filePaths.length} files`;
}

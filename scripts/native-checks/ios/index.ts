import type { NativeCheck } from "../nativeCheck";
import { checkPropertyLists } from "./checkPropertyLists";
import { checkSelectors } from "./checkSelectors";
import { checkSwiftSyntax } from "./checkSwiftSyntax";
import { checkTargetMembership } from "./checkTargetMembership";

export const IOS_CHECKS: NativeCheck[] = [
  { name: "Swift syntax", runCheck: checkSwiftSyntax },
  { name: "property lists", runCheck: checkPropertyLists },
  { name: "target membership", runCheck: checkTargetMembership },
  { name: "selectors", runCheck: checkSelectors },
];

import { challengeSequence } from "./challengeScenes";
import { editorSequence } from "./editorScenes";
import { listSequence, loadErrorSequence, noticeSequence } from "./listScenes";
import { ringingSequence } from "./ringingScenes";
import {
  paywallSequence,
  purchaseSequence,
  settingsSequence,
} from "./settingsScenes";

/** Every screen and state. The accessibility scan and `npm run screenshots` both visit them. */
export const SCENE_SEQUENCES = [
  challengeSequence,
  editorSequence,
  listSequence,
  noticeSequence,
  loadErrorSequence,
  ringingSequence,
  settingsSequence,
  paywallSequence,
  purchaseSequence,
];

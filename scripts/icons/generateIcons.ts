import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

import { createAndroidIconFiles } from "./androidIcons";
import { createIosIconFiles } from "./iosIcons";

async function generateIcons(): Promise<void> {
  const files = {
    ...createAndroidIconFiles(),
    ...(await createIosIconFiles()),
  };
  for (const [filePath, content] of Object.entries(files)) {
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    console.log(`Wrote ${filePath}`);
  }
}

void generateIcons();

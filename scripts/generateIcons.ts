// Renders the app's icons and splash image from assets/icon.svg: npm run generate:icons

import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { findChromium } from "../e2e/support/findChromium";

const SIZE = 1024;

/** Android masks an adaptive icon to the central 61% of its image. */
const MARK_ONLY_CSS =
  "#background { display: none } #mark { scale: 0.72; transform-origin: center }";

const CSS_BY_FILE_NAME = {
  "icon.png": "",
  "adaptive-icon.png": MARK_ONLY_CSS,
  "splash-icon.png": MARK_ONLY_CSS,
  "monochrome-icon.png": `${MARK_ONLY_CSS} #mark { stroke: white } #body { fill: none }`,
};

async function generateIcons(): Promise<void> {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: css !== "" });
  }
  await browser.close();
}

void generateIcons();

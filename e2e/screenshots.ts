// Saves every scene at every size in dist/screenshots: npm run screenshots

import { BIG_ROLL_SCENES, PHONE_SCENES, SCENES, showScene, WRIST_SCENES } from "./support/scenes";
import { test } from "./support/test";

const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, themes: ["dark", "light"] },
  { width: 360, height: 740, insets: { top: 24, bottom: 16 }, themes: ["dark"] },
  { width: 320, height: 568, insets: { top: 20 }, themes: ["dark", "light"] },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, themes: ["dark"] },
  { width: 198, height: 242, insets: {}, themes: ["dark"] },
  { width: 184, height: 224, insets: {}, themes: ["light"] },
] as const;

for (const { width, height, insets, themes } of DEVICES) {
  const scenes = { ...SCENES, ...(width < 260 ? WRIST_SCENES : PHONE_SCENES) };
  for (const theme of themes) {
    for (const [name, scene] of Object.entries(scenes)) {
      test(`${width}-${theme}/${name}`, async ({ app, page }, { title }) => {
        await page.setViewportSize({ width, height });
        await (await app.getSession()).send("Emulation.setSafeAreaInsetsOverride", { insets });
        await showScene(app, scene, theme);
        await page.screenshot({ path: `dist/screenshots/${title}.png` });
      });
    }
  }
}

for (const [name, scene] of Object.entries(BIG_ROLL_SCENES)) {
  test(`in-motion/${name}`, async ({ app, page }, { title }) => {
    await page.clock.install();
    await showScene(app, scene, "dark");
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.tapButtons("Roll again");
    await page.clock.runFor(380);
    await page.screenshot({ path: `dist/screenshots/${title}.png` });
  });
}

import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

/** Provides `app`, and fails any test whose page throws or requests anything but its own files. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, provideFixture) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(`uncaught error: ${error.message}`));
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`request to ${request.url()}`);
    });
    await provideFixture(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };

import type { KeyValueStorage, Services } from "../src/services/services";
import { serializeSlices } from "../test/fakes/fakeStorage";
import { createScriptedRandomSource } from "../test/fakes/randomSources";
import { createSampleData } from "./sampleData";

/** Reads the sample data wherever nothing is stored yet. */
function addSampleData(storage: KeyValueStorage, currentDate: Date): KeyValueStorage {
  const sampleValues = serializeSlices(createSampleData(currentDate));
  return {
    ...storage,
    getItem: async (key) => (await storage.getItem(key)) ?? sampleValues[key] ?? null,
  };
}

async function rejectOperation(): Promise<never> {
  throw new Error("storage failure requested by the fail option");
}

/** Applies the opt-in query parameters of the preview, which docs/development.md lists. */
export function applyPreviewOptions(services: Services, options: URLSearchParams): Services {
  let { storage, randomSource } = services;
  const scriptedDice = options.get("dice");
  const failure = options.get("fail");

  if (options.has("sample")) storage = addSampleData(storage, services.getCurrentDate());
  if (scriptedDice)
    randomSource = createScriptedRandomSource(scriptedDice.split(",").map(Number), randomSource);
  if (failure === "read") storage = { ...storage, getItem: rejectOperation };
  if (failure === "write") storage = { ...storage, setItem: rejectOperation };
  if (failure === "random") randomSource = createScriptedRandomSource([]);
  return { ...services, storage, randomSource };
}

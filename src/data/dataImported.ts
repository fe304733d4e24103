import { createAction } from "@reduxjs/toolkit";

import type { StoredData } from "./schemas";

/** Replaces every stored slice. The payload is the result of merging a backup into the app's data. */
export const dataImported = createAction<StoredData>("backup/dataImported");

import * as fc from "fast-check";
import { setUpTests } from "react-native-reanimated";

setUpTests();
fc.configureGlobal({ seed: 20_110, numRuns: 300 });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

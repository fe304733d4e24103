/** A die drawn in a 100 × 100 view box. */
interface DieOutline {
  outline: string;
  facets: string;
  /** How far below the center the numeral sits, as a fraction of the size. */
  numeralOffset: number;
  /** The width available to the numeral, as a fraction of the size. */
  numeralWidth: number;
}

export const HEXAGON_PATH = "M50 3L91 26V74L50 97L9 74V26Z";

const OUTLINES_BY_SIDES: Partial<Record<number, DieOutline>> = {
  4: { outline: "M50 6L96 88H4Z", facets: "", numeralOffset: 0.11, numeralWidth: 0.5 },
  6: {
    outline: "M25 9H75Q91 9 91 25V75Q91 91 75 91H25Q9 91 9 75V25Q9 9 25 9Z",
    facets: "",
    numeralOffset: 0,
    numeralWidth: 0.7,
  },
  8: {
    outline: "M50 3L96 50L50 97L4 50Z",
    facets: "M50 3L21 68H79Z",
    numeralOffset: 0,
    numeralWidth: 0.5,
  },
  10: {
    outline: "M50 3L95 42V60L50 97L5 60V42Z",
    facets: "M50 3L23 62L50 79L77 62ZM23 62L5 60M77 62L95 60M50 79V97",
    numeralOffset: 0.01,
    numeralWidth: 0.52,
  },
  12: {
    outline: "M50 3L78 12L95 35V65L78 88L50 97L22 88L5 65V35L22 12Z",
    facets: "M50 18L81 40L69 77H31L19 40ZM50 18V3M81 40L95 35M69 77L78 88M31 77L22 88M19 40L5 35",
    numeralOffset: 0.01,
    numeralWidth: 0.56,
  },
  20: {
    outline: HEXAGON_PATH,
    facets: "M50 18L82 71H18ZM50 3V18M9 26L50 18L91 26L82 71L50 97L18 71ZM9 74L18 71M91 74L82 71",
    numeralOffset: 0.03,
    numeralWidth: 0.54,
  },
};

const GEM_OUTLINE: DieOutline = {
  outline: "M31 5H69L95 31V69L69 95H31L5 69V31Z",
  facets: "M36 16H64L84 36V64L64 84H36L16 64V36Z",
  numeralOffset: 0,
  numeralWidth: 0.72,
};

export function getDieOutline(sides: number): DieOutline {
  return OUTLINES_BY_SIDES[sides] ?? GEM_OUTLINE;
}

import type { IconName } from "../../components/Icon";

export interface ManualEntry {
  /** An entry is led by an icon or by notation. */
  icon?: IconName;
  notation?: string;
  title?: string;
  text: string;
}

export interface ManualPage {
  title: string;
  introduction: string;
  /** A roll with these natural values, drawn as the page's illustration. */
  example?: { notation: string; values: number[] };
  /** The die size that four digits show, drawn as the page's illustration. */
  exampleBits?: string;
  entries: ManualEntry[];
}

export const MANUAL_PAGES: ManualPage[] = [
  {
    title: "Digits",
    introduction: "The digits are worth 8, 4, 2 and 1. Add up the lit ones to get your die.",
    exampleBits: "0110",
    entries: [
      { notation: "0100", text: "A d4." },
      { notation: "1000", text: "A d8." },
      { notation: "1010", text: "A d10: 8 + 2." },
      { notation: "1100", text: "A d12: 8 + 4." },
      { notation: "0000", text: "A d20, or any roll that you choose in Settings." },
      {
        icon: "keypad",
        title: "Any other die",
        text: "Hold a digit, or tap the roll's name above the digits, and type 1 to 1000 sides. Tap a digit to go back.",
      },
    ],
  },
  {
    title: "Gestures",
    introduction:
      "Start a swipe on the card or on the red button. A maximum glows green and a 1 glows yellow.",
    example: { notation: "3d6", values: [6, 4, 1] },
    entries: [
      {
        icon: "swap-horizontal",
        title: "Swipe sideways",
        text: "Switches between the digits and text.",
      },
      {
        icon: "arrow-down",
        title: "Swipe down",
        text: "Goes from normal to advantage to disadvantage.",
      },
      {
        icon: "arrow-up",
        title: "Swipe up, or shake",
        text: "Starts Big Roll. Tap to skip the animation, tap again for a new roll, and swipe down to close.",
      },
      {
        icon: "reorder-four",
        title: "Drag the wheel",
        text: "Changes the value marked in gold. Tap the count, the modifier or a digit to choose it. Drag fast for bigger steps.",
      },
      {
        icon: "keypad",
        title: "Hold a number",
        text: "Hold a digit, the count, the modifier or their − and + to type a value.",
      },
      { icon: "book", title: "Hold Roll", text: "Opens this manual." },
    ],
  },
  {
    title: "Notation",
    introduction:
      "In Text mode, join dice and numbers with + and −. The line under the field says what will happen.",
    example: { notation: "1d20+2d6", values: [17, 5, 3] },
    entries: [
      { notation: "2d6+3", text: "Two six-sided dice, plus 3." },
      { notation: "d%", text: "A d100." },
      { notation: "4dF", text: "Four Fate dice: −, blank or +." },
      { notation: "1 1 1", text: "A d100, or any roll that you choose in Settings." },
      { notation: "d6[ice]", text: "Notes in square brackets are ignored." },
      {
        icon: "speedometer",
        title: "Limits",
        text: "20 dice in a group, 12 groups and 100 dice in a roll, and 1000 sides on a die.",
      },
    ],
  },
  {
    title: "Options",
    introduction:
      "Options follow the dice, and are behind the ••• key. They apply in the order below, however you type them.",
    example: { notation: "4d6kh3", values: [2, 6, 5, 3] },
    entries: [
      { notation: "2d6r1", text: "Reroll 1s every time. r<3 rerolls 1s and 2s." },
      { notation: "2d6ro<3", text: "Reroll once, and keep the new result." },
      { notation: "2d6min3", text: "A lower value counts as 3." },
      { notation: "1d6!", text: "A maximum explodes: it adds another die." },
      { notation: "4d6kh3", text: "Keep the highest 3. kl keeps the lowest; dh and dl drop." },
      { notation: "5d10>=8", text: "Count the dice that show 8 or more." },
    ],
  },
  {
    title: "Daggerheart",
    introduction: "Turn on Daggerheart in Settings, and 0000 rolls a Hope die and a Fear die.",
    example: { notation: "duality", values: [9, 5] },
    entries: [
      {
        icon: "sunny",
        title: "With Hope, with Fear",
        text: "The higher die names the outcome. Matching dice are a Critical.",
      },
      { icon: "add-circle", title: "Advantage", text: "Adds a d6. Disadvantage subtracts one." },
      { notation: "duality", text: "Rolls the pair in Text mode, as in duality+2." },
    ],
  },
  {
    title: "Favorites",
    introduction: "Save the rolls on your character sheet, and make an attack in one tap.",
    example: { notation: "1d20+1d8", values: [16, 8] },
    entries: [
      {
        icon: "star",
        title: "Save a roll",
        text: "Star it in History, or tap + in Favorites. Tags group your list.",
      },
      {
        icon: "pricetags",
        title: "Label the parts",
        text: "Label dice “To hit” and “Damage” to get a total for each. Advantage then applies only to the d20.",
      },
      {
        icon: "flash",
        title: "Critical hit",
        text: "Rolls every die but the d20 twice. With Daggerheart on, it adds their maximum instead.",
      },
      {
        icon: "refresh",
        title: "Quick rolls",
        text: "Your latest rolls wait under the results on the Roll tab.",
      },
    ],
  },
  {
    title: "Initiative",
    introduction: "Add players and enemies, roll for everyone, then tap Next turn.",
    example: { notation: "3d20", values: [19, 15, 8] },
    entries: [
      {
        icon: "keypad",
        title: "Real dice welcome",
        text: "Tap a combatant's number to type it. Nibble rolls only for those without one.",
      },
      {
        icon: "skull",
        title: "Groups",
        text: "Give an enemy a quantity to add Goblin 1 to 6 on one roll.",
      },
      {
        icon: "heart",
        title: "Hit points",
        text: "Tap them for damage or healing. An enemy at 0 is skipped.",
      },
      {
        icon: "create",
        title: "Tap a name",
        text: "Set conditions, settle a tie, edit or remove.",
      },
      {
        icon: "people",
        title: "Parties",
        text: "Save your players once, and load them for the next game.",
      },
    ],
  },
  {
    title: "Odds",
    introduction:
      "Every chance that Nibble shows is exact, and every die comes from your phone's secure random source.",
    example: { notation: "3d6", values: [5, 4, 3] },
    entries: [
      {
        icon: "bar-chart",
        title: "Your chances",
        text: "Tap the small chart, then slide to the number you need.",
      },
      {
        icon: "stats-chart",
        title: "Is it rigged?",
        text: "The chart button in History compares your rolls with an even spread, and can test 10,000 more.",
      },
    ],
  },
];

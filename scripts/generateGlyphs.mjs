// Triangulates the numerals of the 3D dice from Outfit ExtraBold: npm run generate:glyphs

import { readFileSync, writeFileSync } from "node:fs";
import { ShapeGeometry } from "three";
import { Font } from "three/examples/jsm/loaders/FontLoader.js";
import { TTFLoader } from "three/examples/jsm/loaders/TTFLoader.js";

const FONT_PATH = "node_modules/@expo-google-fonts/outfit/800ExtraBold/Outfit_800ExtraBold.ttf";
const OUTPUT_PATH = "src/features/bigRoll/scene/glyphTriangles.json";
const CHARACTERS = "0123456789+−";
const SEGMENTS_PER_CURVE = 4;

const fontData = new TTFLoader().parse(new Uint8Array(readFileSync(FONT_PATH)).buffer);
const font = new Font(fontData);

function triangulateGlyph(character) {
  const shapes = font.generateShapes(character, fontData.resolution);
  const { position } = new ShapeGeometry(shapes, SEGMENTS_PER_CURVE).toNonIndexed().attributes;
  const coordinates = [...position.array].filter((_, index) => index % 3 < 2).map(Math.round);
  return { advance: fontData.glyphs[character].ha, coordinates };
}

const glyphs = [...CHARACTERS].map((character) => [character, triangulateGlyph(character)]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(glyphs))}\n`);
